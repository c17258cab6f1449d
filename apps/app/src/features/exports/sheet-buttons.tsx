import type { SheetName, sheetRoutes } from "@game-meat/contract/exports";
import type { Period } from "@game-meat/domain/calendar";
import { fetchFile } from "../../api/files";
import { Button } from "../../ui/button";
import { Row } from "../../ui/layout";

export const SheetButtons = ({
  name,
  routes,
  query,
}: {
  name: string;
  routes: (typeof sheetRoutes)[SheetName];
  query: Period;
}) => (
  <Row gap="sm" role="group" aria-label={name}>
    <Button kind="outlined" label="Excel" needsNetwork onPress={() => fetchFile(routes.xlsx, { query })} />
    <Button kind="outlined" label="CSV" needsNetwork onPress={() => fetchFile(routes.csv, { query })} />
  </Row>
);
