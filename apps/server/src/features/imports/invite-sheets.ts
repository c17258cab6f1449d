import type { Organization } from "@game-meat/contract/organization";
import type { Invite } from "@game-meat/contract/users";
import { formatDay, japanDay } from "@game-meat/domain/calendar";
import { formatCode } from "@game-meat/domain/codes";
import { html } from "@game-meat/domain/print/html";
import { A4_TO_CUT, inGroups, printable, qrCode } from "@game-meat/domain/print/paper";

const WORDS = {
  ja: {
    title: "招待状",
    to: (name: string) => `${name} 様`,
    how: "スマートフォンのカメラで右のQRコードを読み取り、パスワードを決めてください。ほかの人には渡さないでください。",
    login: "ログインID",
    code: "招待コード",
    until: "有効期限",
  },
  en: {
    title: "Invites",
    to: (name: string) => name,
    how: "Scan the code with your phone's camera and choose a password. Do not pass this on.",
    login: "Login ID",
    code: "Invite code",
    until: "Valid until",
  },
};

const STYLES =
  ".invite { display: flex; align-items: center; gap: 6mm; height: 74mm; padding: 0 15mm; border-bottom: 1px dashed #777; font-size: 11pt; }";

/** Four to a page, with a line to cut along. */
export function inviteSheets(
  invites: (Invite & { displayName: string; loginId: string })[],
  { name, language }: Organization,
) {
  const t = WORDS[language];
  const slips = invites.map(
    ({ displayName, loginId, code, url, expiresAt }) => html`<div class="invite">
      <div style="flex:1;min-width:0">
        <div>${name}</div><div class="strong" style="font-size:17pt">${t.to(displayName)}</div><p>${t.how}</p>
        <div>${t.login}: <span class="strong">${loginId}</span></div><div>${t.code}: <span class="strong">${formatCode(code)}</span></div>
        <div class="small">${new URL(url).origin} · ${t.until} ${formatDay(japanDay(expiresAt), language)}</div>
      </div>${qrCode(url, 52)}
    </div>`,
  );
  return printable(
    t.title,
    language,
    inGroups(slips, 4).map((four) => html`<div class="page">${four}</div>`),
    { sheet: A4_TO_CUT, styles: STYLES },
  );
}
