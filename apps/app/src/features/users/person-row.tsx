import type { User } from "@game-meat/contract/users";
import { ROLE_NAMES } from "@game-meat/domain/roles";
import Ban from "lucide-react-native/icons/ban";
import Mail from "lucide-react-native/icons/mail";
import { useLanguage, useText } from "../../i18n/language";
import { Badge } from "../../ui/badge";
import { ListRow } from "../../ui/rows";
import { personText } from "./text";

export function AccountBadge({ person }: { person: User }) {
  const t = useText(personText);
  if (!person.active) return <Badge tone="danger" icon={Ban} label={t.disabled} />;
  return person.hasPassword ? null : <Badge tone="neutral" icon={Mail} label={t.invited} />;
}

interface PersonRowProps {
  person: User;
  selected?: boolean;
  /** In a picker, where it makes no difference whether they have signed in. */
  picking?: boolean;
  onPress(): void;
}

export function PersonRow({ person, picking, ...row }: PersonRowProps) {
  const language = useLanguage();
  const subtitle = [person.role !== "hunter" && ROLE_NAMES[person.role][language], person.kana, person.phone]
    .filter(Boolean)
    .join(" · ");
  return (
    <ListRow
      {...row}
      title={person.displayName}
      subtitle={subtitle}
      trailing={!(picking && person.active) && <AccountBadge person={person} />}
    />
  );
}
