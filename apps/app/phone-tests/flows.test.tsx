import { capturesApi } from "@game-meat/contract/captures";
import { documentsApi } from "@game-meat/contract/documents";
import { usersApi } from "@game-meat/contract/users";
import { act, configure, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { createProcessor, PASSWORD, unique } from "../../../testing/processor";
import { startProduct } from "../../../testing/product";
import { signOut } from "../src/api/session";
import { App } from "../src/app";
import { goTo } from "../src/navigation/use-navigate";
import { serverChoice } from "../src/platform/server-address";

configure({ asyncUtilTimeout: 30_000 });
// Replies and timers of the real network land between the test's steps.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let product;
let p;

beforeAll(async () => {
  product = await startProduct();
  p = await createProcessor(product);
});
afterEach(async () => {
  await act(signOut);
  await serverChoice.set("");
  device.launchUrl = null;
});
afterAll(() => product.stop());

const press = async (name, role = "button") =>
  void fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function save(name = "Save") {
  await press(name);
  await press("Confirm");
}

async function signIn({ loginId }) {
  render(<App />);
  await type("Server address", `${product.url}/`);
  await press("Connect");
  await type("Login ID or e-mail", loginId);
  await type("Password", PASSWORD);
  await press("Sign in");
}

test("a hunter starts cold from an invite, records a deer, and sees its price arrive", async () => {
  const { invite } = await p.admin.call(usersApi.create, {
    body: { role: "hunter", displayName: "見本 三郎", loginId: unique("saburo") },
  });
  device.launchUrl = `gamemeat://invite/${invite.code}?server=${encodeURIComponent(product.url)}`;
  render(<App />);
  await press("Connect");
  await type("New password", PASSWORD);
  await press("Start");
  await screen.findByText("No captures yet");
  expect([...device.keychain.keys()]).toEqual(["refresh-token"]);

  await press("New capture");
  await press("Deer", "radio");
  await press("Trap", "radio");
  await press("Use GPS");
  await screen.findByText("35.65858, 139.74543");
  await save();
  await screen.findByText("Tap to enlarge");
  // Without a Google key, Android shows the web map.
  expect(screen.getByLabelText("Map").type).toBe(Platform.select({ ios: "NativeMap", android: "WebView" }));

  const [capture] = (await p.staff.call(capturesApi.list)).items;
  await p.grade(await p.receive(capture, { receivedAt: new Date().toISOString() }));
  await screen.findByText("¥14,580");
});

test("staff scan, receive and grade", async () => {
  const { id, code } = await p.registered();
  await signIn(p.staff);
  await press("Scan");
  await screen.findByLabelText("Code");
  await waitFor(() => expect(device.camera).not.toBeNull());
  act(() => {
    device.camera(code);
    device.camera(code);
  });
  await type("Carcass weight", "40");
  await save("Receive and grade");
  await press("Prime", "radio");
  await type("Loin", "2.5");
  await type("Thigh", "4");
  await save();
  await screen.findByText("Carcass 40.0 kg");
  expect((await p.staff.call(capturesApi.get, { params: { id } })).purchase.totalYen).toBe(14_580);
});

test("the PDF that the phone renders becomes the document's file", async () => {
  const { id } = await p.graded();
  const rendered = await p.staff.call(documentsApi.previewPdf, { body: { type: "slip", captureIds: [id] } });
  device.render = jest.fn(() => rendered);
  await signIn(p.staff);
  await screen.findByText("Awaiting butchering");
  act(() => goTo("NewDocument", { captureId: id }));
  await screen.findByText(/1 deliver/);
  await press("Issue");
  await screen.findByText("Issue this document?");
  await press("Issue");
  await screen.findByText("Open the PDF");

  const [slip] = (await p.staff.call(documentsApi.list)).items;
  expect(device.render).toHaveBeenCalledWith(expect.stringContaining(slip.number));
  expect((await p.hunter.call(documentsApi.pdf, { params: slip })).equals(rendered)).toBe(true);
});

test("an admin adds a hunter and shares the invite", async () => {
  await signIn(p.admin);
  await press("More", "link");
  await press("Hunters");
  await press("Add a hunter");
  await type("Name", "見本 四郎");
  await type("Login ID", unique("shiro"));
  await save("Save and invite");
  await press("Share");
  expect(device.shared).toEqual([expect.stringContaining(`${product.url}/invite/`)]);
});
