import { type PartType, pricesApi, type Rank } from "@game-meat/contract/prices";
import { SPECIES_NAMES, type Species } from "@game-meat/domain/animals";
import Archive from "lucide-react-native/icons/archive";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useRead } from "../../api/reads";
import { perform } from "../../forms/perform";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { Badge } from "../../ui/badge";
import { Button } from "../../ui/button";
import { Chips, choicesOf } from "../../ui/chips";
import { Row, Section, Stack } from "../../ui/layout";
import { ListRow } from "../../ui/rows";
import { LoadedScreen, Screen } from "../../ui/screen";
import { catalogueText, PartForm, RankForm } from "./catalogue-forms";
import { priceText } from "./text";

const text = defineText({
  en: { addRank: "Add a rank", addPart: "Add a part", moveUp: (name: string) => `Move ${name} up` },
  ja: { addRank: "ランクを追加", addPart: "部位を追加", moveUp: (name) => `${name}を上へ` },
});

interface EntriesProps {
  entries: (Rank | PartType)[];
  route: typeof pricesApi.updateRank | typeof pricesApi.updatePartType;
  onOpen(id: string): void;
}

function Entries({ entries, route, onOpen }: EntriesProps) {
  const t = { ...useText(catalogueText), ...useText(text) };
  const place = ({ id }: Rank | PartType, sortOrder: number) => perform(route, { params: { id }, body: { sortOrder } });
  return entries.map((entry, at) => {
    const above = entries[at - 1];
    const moveUp = () =>
      above &&
      Promise.all([place(entry, above.sortOrder), place(above, Math.max(entry.sortOrder, above.sortOrder + 1))]);
    return (
      <Row key={entry.id} gap="none">
        <Stack grow>
          <ListRow
            title={entry.name}
            subtitle={"criteria" in entry ? entry.criteria : undefined}
            trailing={!entry.active && <Badge tone="neutral" icon={Archive} label={t.retired} />}
            onPress={() => onOpen(entry.id)}
          />
        </Stack>
        <Button
          kind="quiet"
          iconOnly
          icon={ArrowUp}
          label={t.moveUp(entry.name)}
          disabled={!above}
          needsNetwork
          onPress={moveUp}
        />
      </Row>
    );
  });
}

export default function CatalogueScreen() {
  const t = { ...useText(priceText), ...useText(text) };
  const language = useLanguage();
  const [species, setSpecies] = useState<Species>("deer");
  const [editing, setEditing] = useState<{ kind: "rank" | "part"; id?: string }>();
  const close = () => setEditing(undefined);
  return (
    <LoadedScreen read={useRead(pricesApi.list, {})}>
      {({ ranks, partTypes }) => (
        <Screen>
          <Section
            title={t.ranks}
            aside={<Button kind="quiet" icon={Plus} label={t.addRank} onPress={() => setEditing({ kind: "rank" })} />}
          >
            <Entries entries={ranks} route={pricesApi.updateRank} onOpen={(id) => setEditing({ kind: "rank", id })} />
          </Section>
          <Section
            title={t.parts}
            gap="md"
            aside={<Button kind="quiet" icon={Plus} label={t.addPart} onPress={() => setEditing({ kind: "part" })} />}
          >
            <Chips
              label={t.species}
              choices={choicesOf(SPECIES_NAMES, language)}
              value={species}
              onChange={setSpecies}
            />
            <Stack gap="none">
              <Entries
                entries={partTypes.filter((part) => part.species === species)}
                route={pricesApi.updatePartType}
                onOpen={(id) => setEditing({ kind: "part", id })}
              />
            </Stack>
          </Section>
          {editing?.kind === "rank" && <RankForm rank={ranks.find(({ id }) => id === editing.id)} onClose={close} />}
          {editing?.kind === "part" && (
            <PartForm part={partTypes.find(({ id }) => id === editing.id)} species={species} onClose={close} />
          )}
        </Screen>
      )}
    </LoadedScreen>
  );
}
