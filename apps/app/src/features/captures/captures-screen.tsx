import type { CaptureSummary } from "@game-meat/contract/capture-record";
import { capturesApi } from "@game-meat/contract/captures";
import type { QueryOf } from "@game-meat/contract/core/route";
import { speciesName } from "@game-meat/domain/animals";
import { formatInstant } from "@game-meat/domain/calendar";
import { formatKg, formatYen } from "@game-meat/domain/units";
import Plus from "lucide-react-native/icons/plus";
import QrCode from "lucide-react-native/icons/qr-code";
import { useState } from "react";
import { usePages } from "../../api/reads";
import { useUser } from "../../api/session";
import { commonText } from "../../i18n/common-text";
import { counted } from "../../i18n/counted";
import { defineText, useLanguage, useText } from "../../i18n/language";
import type { Params } from "../../navigation/screens";
import { useNavigate } from "../../navigation/use-navigate";
import { Button } from "../../ui/button";
import { CheckMark } from "../../ui/checkbox";
import { PagedList } from "../../ui/paged-list";
import { Screen } from "../../ui/screen";
import { SplitView } from "../../ui/split-view";
import { Empty } from "../../ui/states";
import { StatusBadge } from "../../ui/status-badge";
import { type Column, TableHead, TableRow } from "../../ui/table";
import { useWide } from "../../ui/theme";
import { CaptureFilters } from "./capture-filters";
import { CaptureRow } from "./capture-row";
import CaptureScreen from "./capture-screen";
import { captureText } from "./text";

const text = defineText({
  en: {
    tagColumn: "Tag",
    select: "Select",
    choose: "Choose the captures to show",
    show: (count: number) => `Show ${counted(count, "QR code")}`,
    noMatch: "No captures match",
    widen: "Try fewer filters.",
  },
  ja: {
    tagColumn: "タグ",
    select: "まとめて選ぶ",
    choose: "表示する個体を選んでください",
    show: (count) => `${count}頭のQRコードを表示`,
    noMatch: "該当する記録はありません",
    widen: "絞り込みを減らしてみてください。",
  },
});

export default function CapturesScreen({ open, ...filters }: Params<"Captures">) {
  const t = { ...useText(commonText), ...useText(captureText), ...useText(text) };
  const language = useLanguage();
  const wide = useWide();
  const isHunter = useUser().role === "hunter";
  const { go, setParams } = useNavigate();
  const [chosen, setChosen] = useState<string[]>();
  const pages = usePages(capturesApi.list, { query: filters as QueryOf<typeof capturesApi.list> });

  const tagColumn: Column<CaptureSummary> = {
    title: t.tagColumn,
    flex: 0.5,
    cell: ({ reception }) => reception?.tagNumber,
  };
  const columns: Column<CaptureSummary>[] = [
    ...(isHunter ? [] : [tagColumn]),
    { title: t.capturedAt, flex: 1.7, cell: ({ capturedAt }) => formatInstant(capturedAt, language) },
    { title: t.species, cell: (capture) => speciesName(capture, language) },
    {
      title: isHunter ? t.placeName : t.hunter,
      flex: 1.5,
      cell: (capture) => (isHunter ? capture.placeName : capture.hunter.displayName),
    },
    {
      title: t.status,
      flex: 1.4,
      cell: ({ status, condition }) => <StatusBadge status={status} condition={condition} />,
    },
    {
      title: t.carcassGrams,
      figure: true,
      cell: ({ reception }) => (reception ? formatKg(reception.carcassGrams) : ""),
    },
    { title: t.amount, figure: true, cell: ({ purchase }) => (purchase ? formatYen(purchase.totalYen) : "") },
  ];
  const asTable = wide && !open && !chosen;

  function renderItem(capture: CaptureSummary) {
    const { id } = capture;
    const show = () => (wide ? setParams({ open: id }) : go("Capture", { id }));
    if (asTable) return <TableRow columns={columns} item={capture} onPress={show} />;
    if (!chosen) return <CaptureRow capture={capture} selected={id === open} onPress={show} />;
    const picked = chosen.includes(id);
    const toggle = () => setChosen(picked ? chosen.filter((other) => other !== id) : [...chosen, id]);
    return <CaptureRow capture={capture} selected={picked} leading={<CheckMark checked={picked} />} onPress={toggle} />;
  }

  const footer = chosen ? (
    <Button
      icon={QrCode}
      label={chosen.length > 0 ? t.show(chosen.length) : t.choose}
      disabled={chosen.length === 0}
      onPress={() => go("QrSheet", { ids: chosen.join(",") })}
    />
  ) : (
    isHunter && <Button icon={Plus} label={t.newCapture} onPress={() => go("NewCapture")} />
  );
  const list = (
    <Screen
      wide
      scroll={false}
      footer={footer}
      actions={
        <Button kind="quiet" label={chosen ? t.cancel : t.select} onPress={() => setChosen(chosen ? undefined : [])} />
      }
    >
      <PagedList
        pages={pages}
        renderItem={renderItem}
        empty={
          Object.values(filters).some(Boolean) ? (
            <Empty title={t.noMatch} hint={t.widen} />
          ) : (
            <Empty title={t.noCaptures} />
          )
        }
        header={
          <>
            <CaptureFilters {...filters} />
            {asTable && <TableHead columns={columns} />}
          </>
        }
      />
    </Screen>
  );
  return (
    <SplitView
      list={list}
      detail={open && <CaptureScreen key={open} id={open} />}
      onCloseDetail={() => setParams({ open: undefined })}
    />
  );
}
