import type { Topic } from "./topic";

export const forOwners: Topic[] = [
  {
    picture: "organization",
    en: [
      "Set up",
      "Under “Organization”, enter your address and registration number. Labels need the one, and invoices the other.",
      "Under “Staff”, give each person an account of their own.",
    ],
    ja: [
      "最初の設定",
      "「施設情報」に所在地と登録番号を入力します。ラベルには所在地が、仕入明細書には登録番号が必要です。",
      "「スタッフ」で、一人ずつアカウントを作ります。",
    ],
  },
  {
    picture: "hunters",
    en: [
      "Invite your hunters",
      "Under “Hunters”, press “Add a hunter”, or “Import” to read your Excel or CSV list.",
      "“Print invites” makes a sheet with a QR code for each hunter who has not signed in.",
      "A hunter with no phone needs no invite: staff enter their animals, and you print their documents.",
    ],
    ja: [
      "捕獲者を招待する",
      "「捕獲者」で「捕獲者を追加」を押します。Excel や CSV の名簿があれば「名簿を取り込む」を使います。",
      "「招待状を印刷」で、まだログインしていない人の分をQRコード付きで印刷できます。",
      "スマホを使わない人に招待は不要です。個体はスタッフが入力し、書類は印刷して渡します。",
    ],
  },
  {
    picture: "prices",
    en: [
      "Set prices",
      "Under “Ranks and prices”, press “Change prices” and enter yen per kg before tax. You can paste from a spreadsheet.",
      "To use your own ranks or cuts, press “Ranks and parts”.",
      "Prices apply to animals received from their date on. What is graded already keeps its price.",
    ],
    ja: [
      "単価を決める",
      "「ランクと単価」で「単価を変更」を押し、1 kg あたりの税抜単価を入力します。表計算ソフトから貼り付けもできます。",
      "ランクや部位を施設に合わせて変えるときは「ランクと部位」を押します。",
      "単価は適用開始日以降の受入に使われます。格付け済みの金額は変わりません。",
    ],
  },
  {
    picture: "close",
    en: [
      "Close the month",
      "Under “Month close”, issue all the invoices at once, and print them for hunters without the app.",
      "Enter the “Account to pay from”, press “Make the transfer file”, and upload it to your bank.",
      "When the bank has paid, press “Mark as paid”.",
      "If a paid purchase is corrected later, the difference shows under “Payments” and joins the next close.",
    ],
    ja: [
      "月を締める",
      "「月締め」で仕入明細書をまとめて発行し、アプリを使っていない人の分を印刷します。",
      "「振込元の口座」を入力して「振込ファイルを作成」を押し、銀行のサイトに取り込みます。",
      "振込が終わったら「振込済みにする」を押します。",
      "支払い済みの買取を訂正すると、差額が「支払い」に表示され、次の月締めに入ります。",
    ],
  },
  {
    picture: "recall",
    en: [
      "Recall a product",
      "Open the lot or the animal, and press “Recall” to list the buyers and everything else that it touches.",
      "Press “Hold them all” to stop their shipments, and “Print the list” to call the buyers.",
      "To release an animal that proves safe, open it and press “Record the result”.",
    ],
    ja: [
      "商品を回収する",
      "ロットか個体を開いて「回収の範囲を調べる」を押すと、出荷先と関係する個体・ロットが一覧になります。",
      "「すべて保留にする」で出荷を止め、「一覧を印刷」して出荷先に連絡します。",
      "問題のなかった個体は、開いて「検査結果を記録」から保留を解除します。",
    ],
  },
  {
    picture: "analysis",
    en: [
      "Report and look back",
      "“Analysis” has totals and yield by hunter, month, species and rank.",
      "“Exports and reports” has the ledgers for your accountant and the reports for the town.",
      "“Change log” shows who changed what. Only administrators can delete a record.",
    ],
    ja: [
      "集計と報告",
      "「分析」で、捕獲者・月・獣種・ランクごとの合計と歩留まりが見られます。",
      "「出力・報告」から、税理士向けの台帳と市町村への報告書を出力できます。",
      "だれが何を変えたかは「変更履歴」に残ります。記録を削除できるのは管理者だけです。",
    ],
  },
  {
    en: [
      "Keep your records safe",
      "On its built-in database, the server makes a backup every night in the backups folder beside its data. Copy that folder to another disk.",
      "To make one now, run this on the server: game-meat backup season.tar.gz",
      "To restore on a new machine, run this before its first start: game-meat restore season.tar.gz",
      "If you start the server with npm start, type npm run cli in place of game-meat, in the same folder.",
    ],
    ja: [
      "記録を守る",
      "内蔵データベースでは、サーバーが毎晩、データの隣の backups フォルダにバックアップを作ります。別のディスクにもコピーしてください。",
      "今すぐ作るには、サーバーで次を実行します：game-meat backup season.tar.gz",
      "新しいパソコンに戻すには、最初の起動の前に次を実行します：game-meat restore season.tar.gz",
      "npm start で起動している場合は、同じフォルダで、game-meat の代わりに npm run cli と入力します。",
    ],
  },
];
