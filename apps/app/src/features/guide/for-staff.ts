import type { Topic } from "./topic";

export const forStaff: Topic[] = [
  {
    picture: "queues",
    en: [
      "When an animal arrives",
      "Press “Scan” and read the hunter's QR code. You can also type the code, or use a barcode reader.",
      "If the hunter has no code, press “Walk-in” and enter the capture for them.",
      "On a shared tablet, press the two arrows at the top, “Switch user”, so that the record names who did the work.",
    ],
    ja: [
      "個体が届いたら",
      "「スキャン」を押し、捕獲者のQRコードを読み取ります。個体番号の入力やバーコードリーダーも使えます。",
      "QRコードがないときは「持ち込み」を押し、捕獲の内容を代わりに入力します。",
      "タブレットを共用するときは、右上の矢印（「担当者を交代」）を押します。作業した人の名前が記録に残ります。",
    ],
  },
  {
    picture: "reception",
    en: [
      "Receive it",
      "Enter the carcass weight and press “Receive”, or “Receive and grade” to go straight on.",
      "Write the tag number on the carcass. The magnifier on the home screen, “Search”, finds the animal by it later.",
      "To turn the animal away, press “Refuse at the door”. The hunter sees your reason.",
    ],
    ja: [
      "受け入れる",
      "と体重量を入力して「受け入れる」を押します。続けて格付けするなら「受け入れて格付けへ」を押します。",
      "表示されたタグ番号をと体に付けます。あとからホーム画面の虫めがね（「検索」）でこの番号を探せます。",
      "受け入れないときは「受入不可にする」を押します。理由は捕獲者にも表示されます。",
    ],
  },
  {
    picture: "grading",
    en: [
      "Grade and weigh",
      "Choose the rank and enter each part's weight. Leave out the parts that you do not buy.",
      "The total follows as you type, and the hunter sees it the moment you save.",
      "To correct any stage, open the animal and look under “Records”.",
    ],
    ja: [
      "格付け・計量をする",
      "ランクを選び、部位ごとの重量を入力します。買い取らない部位は空欄にします。",
      "入力に合わせて合計が変わり、保存するとすぐに捕獲者にも表示されます。",
      "どの工程も、個体を開いて「記録の操作」から訂正できます。",
    ],
  },
  {
    picture: "butchering",
    en: [
      "Butcher",
      "Enter the final weights and the loss. This never changes the hunter's price.",
      "Press “Save and make a lot” to go on to the product.",
    ],
    ja: [
      "解体を記録する",
      "解体後の重量とロスを入力します。買取金額は変わりません。",
      "続けて商品にするなら「保存してロットを作る」を押します。",
    ],
  },
  {
    picture: "lot",
    en: [
      "Make a lot and ship it",
      "Under “Lots”, press “New lot”, name the product, and add each animal with the weight used.",
      "“Print labels” needs the process, the expiry date, the storage and metal detection.",
      "Press “Record a shipment” for each buyer. A recall finds them by it.",
    ],
    ja: [
      "ロットを作って出荷する",
      "「ロット」で「ロットを作る」を押し、商品名と、使った個体・重量を入力します。",
      "「ラベルを印刷」には、加工方法・期限・保存方法・金属探知の記録が必要です。",
      "出荷のたびに「出荷を記録」を押します。回収のとき、ここから出荷先が分かります。",
    ],
  },
  {
    picture: "hold",
    en: [
      "Hold an animal for a test",
      "Open the animal and press “Hold for a test”. Nothing made from it can ship meanwhile.",
      "When the result comes, press “Record the result”. A positive one condemns the animal.",
    ],
    ja: [
      "検査のため保留する",
      "個体を開いて「検査のため保留する」を押します。その間、この個体を使ったロットは出荷できません。",
      "結果が出たら「検査結果を記録」を押します。陽性なら廃棄になります。",
    ],
  },
  {
    picture: "documents",
    en: [
      "Pay cash and issue documents",
      "Under “Documents”, press “Issue a document”, and choose its type, the hunter and the period.",
      "On a receipt for an unpaid delivery, tick the box to record the payment in the same step.",
      "A correction marks its documents “Outdated”. Press “Supersede” to issue them anew.",
    ],
    ja: [
      "現金で支払い、書類を出す",
      "「書類」で「書類を発行」を押し、種類・捕獲者・期間を選びます。",
      "未払いの搬入に領収書を出すときは、チェックを入れると支払いも同時に記録できます。",
      "金額を訂正すると、書類は「要再発行」になります。「再発行して差し替える」を押してください。",
    ],
  },
];
