import { Row, Stack } from "./layout";
import { Text } from "./text";

/** A figure above the save button that moves as the form is typed in. */
export const RunningTotal = ({ label, note, figure }: { label: string; note?: string; figure: string }) => (
  <Stack gap="none" role="status">
    <Row wrap gap="sm" style={{ justifyContent: "space-between" }}>
      <Text strong>{label}</Text>
      <Text variant="title" figure>
        {figure}
      </Text>
    </Row>
    <Text variant="small" muted figure>
      {note ?? " "}
    </Text>
  </Stack>
);
