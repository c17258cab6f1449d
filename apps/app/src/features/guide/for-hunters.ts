import type { Topic } from "./topic";

export const forHunters: Topic[] = [
  {
    picture: "home",
    en: [
      "Get started",
      "Open the invite from your processor, or read its QR code, and choose a password.",
      "In a browser, add the page to your phone's home screen. It then opens with no signal too.",
      "If you forget the password, ask your processor for a new invite.",
    ],
    ja: [
      "使いはじめる",
      "処理施設から届いた招待を開くか、招待状のQRコードを読み取り、パスワードを決めます。",
      "ブラウザで使うときは、ページをスマホのホーム画面に追加しておくと、電波がなくても開けます。",
      "パスワードを忘れたら、処理施設に招待を出し直してもらってください。",
    ],
  },
  {
    picture: "capture",
    en: [
      "Record a capture",
      "Press “New capture”. Your last answers are filled in already.",
      "Choose a usual place, or press “Use GPS”. Only you and your processor see the position.",
      "Press “Save”, read it over, and press “Confirm”.",
    ],
    ja: [
      "捕獲を登録する",
      "「捕獲を登録」を押します。前回の内容があらかじめ入っています。",
      "いつもの場所を選ぶか、「現在地を使う」を押します。位置はあなたと処理施設だけが見られます。",
      "「保存」を押し、内容を確かめて「確定する」を押します。",
    ],
  },
  {
    picture: "offline",
    en: [
      "With no signal",
      "Fill in the form as usual, and press “Keep as a draft”.",
      "Once you have a signal, send it from “Drafts not sent yet” on your home screen.",
      "If you cannot send it in time, just bring the animal. The staff can enter it for you.",
    ],
    ja: [
      "電波がないとき",
      "いつもどおり入力して、「下書きとして残す」を押します。",
      "電波が戻ったら、ホームの「未送信の下書き」から送ります。",
      "送れないままでも、そのまま搬入できます。スタッフが代わりに入力します。",
    ],
  },
  {
    picture: "code",
    en: [
      "Deliver the animal",
      "Open the capture and show its QR code to the staff. Tap the code to enlarge it.",
      "For several animals, the button on your home screen shows all their codes together.",
      "Until it is received you can edit or delete a capture. After that, ask the staff.",
    ],
    ja: [
      "搬入する",
      "捕獲の記録を開き、QRコードをスタッフに見せます。タップすると大きくなります。",
      "何頭かあるときは、ホームのボタンでQRコードをまとめて表示できます。",
      "受入までは自分で直したり消したりできます。受入のあとはスタッフに頼んでください。",
    ],
  },
  {
    picture: "price",
    en: [
      "See your price",
      "The price appears as soon as the animal is weighed, and the bell tells you of any change.",
      "“Payments” shows what you are still owed. Enter your “Bank account” there to be paid by transfer.",
    ],
    ja: [
      "買取金額を見る",
      "計量が終わるとすぐに金額が出ます。金額が変わったときは、ベルの印でお知らせします。",
      "これから受け取る金額は「支払い」で見られます。振込で受け取るには、そこで「振込口座」を入力します。",
    ],
  },
  {
    picture: "history",
    en: [
      "File your taxes",
      "When an invoice arrives under “Documents”, read it and press “It is correct”.",
      "Under “History”, “Yearly statement” gives the year's totals on one sheet.",
      "“All of the year's PDFs” saves every document of that year.",
    ],
    ja: [
      "確定申告に使う",
      "「書類」に仕入明細書が届いたら、中身を見て「内容に間違いありません」を押します。",
      "「履歴」の「年間取引明細書」に、1年の合計が1枚にまとまります。",
      "「1年分の書類をまとめて保存」で、その年の書類をすべて保存できます。",
    ],
  },
];
