import { systemApi } from "@game-meat/contract/system";
import { parseServerAddress } from "@game-meat/domain/server-address";
import { type ReactNode, useState } from "react";
import { send } from "../../api/http";
import { session, signOut } from "../../api/session";
import { defineText, useLanguage, useText } from "../../i18n/language";
import { serverChoice } from "../../platform/server-address";
import { Button } from "../../ui/button";
import { Labelled } from "../../ui/labelled";
import { TextBox } from "../../ui/text-box";
import { FrontDoor } from "./front-door";

const text = defineText({
  en: {
    title: "Your processor's server",
    address: "Server address",
    hint: "It is the start of the link in your invite. Connect only to your own processor's.",
    connect: "Connect",
    change: (address: string) => `Server: ${address}`,
  },
  ja: {
    title: "処理施設のサーバー",
    address: "サーバーのアドレス",
    hint: "招待のリンクの先頭部分です。ご自分の処理施設のものにだけ接続してください。",
    connect: "接続する",
    change: (address) => `接続先：${address}`,
  },
});

type Choice = NonNullable<typeof serverChoice>;

function AddressForm({ choice, suggested, onDone }: { choice: Choice; suggested: string; onDone(): void }) {
  const t = useText(text);
  const language = useLanguage();
  const [typed, setTyped] = useState(suggested);
  const [error, setError] = useState<string>();

  async function connect() {
    const address = parseServerAddress(typed);
    if (address.problem) return setError(address.problem[language]);
    try {
      await send(systemApi.health, {}, {}, address.value);
    } catch (failure) {
      return setError((failure as Error).message);
    }
    // One server's tokens must never be sent to another.
    if (session.get().user) await signOut();
    await choice.set(address.value);
    onDone();
  }

  return (
    <FrontDoor title={t.title}>
      <Labelled label={t.address} hint={t.hint} error={error}>
        <TextBox
          label={t.address}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={connect}
          inputMode="url"
          invalid={error !== undefined}
        />
      </Labelled>
      <Button label={t.connect} onPress={connect} />
    </FrontDoor>
  );
}

interface ServerGateProps {
  /** The server that an invite's link names. */
  offered?: string;
  /** Gets the control that changes the server, where it can be changed. */
  children(changeServer: ReactNode): ReactNode;
}

function PhoneGate({ choice, offered, children }: ServerGateProps & { choice: Choice }) {
  const t = useText(text);
  const current = choice.use();
  const [asking, setAsking] = useState(offered !== undefined && offered !== current);
  if (asking || !current)
    return <AddressForm choice={choice} suggested={offered ?? current} onDone={() => setAsking(false)} />;
  return children(
    <Button kind="quiet" label={t.change(current.replace("https://", ""))} onPress={() => setAsking(true)} />,
  );
}

/** On a phone, settles which server to talk to before anything is sent. */
export const ServerGate = (props: ServerGateProps) =>
  serverChoice ? <PhoneGate choice={serverChoice} {...props} /> : props.children(null);
