export const ROLE_NAMES = {
  hunter: { en: "Hunter", ja: "捕獲者" },
  staff: { en: "Staff", ja: "スタッフ" },
  admin: { en: "Administrator", ja: "管理者" },
};
export type Role = keyof typeof ROLE_NAMES;

export const EVERYONE = ["hunter", "staff", "admin"] as const;
export const HUNTERS = ["hunter"] as const;
/** An administrator does everything that staff do. */
export const STAFF = ["staff", "admin"] as const;
export const ADMINS = ["admin"] as const;
