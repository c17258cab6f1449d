/** Markup that is safe to place in a page. Only `html` and `trusted` make one. */
class Html {
  constructor(readonly text: string) {}
}

export type Content = Html | string | number | false | null | undefined | readonly Content[];

const ESCAPES: Record<string, string> = { "&": "&amp;", "<": "&lt;", ">": "&gt;", '"': "&quot;", "'": "&#39;" };

function render(content: Content): string {
  if (content instanceof Html) return content.text;
  if (Array.isArray(content)) return content.map(render).join("");
  return content || content === 0 ? String(content).replace(/[&<>"']/g, (mark) => ESCAPES[mark] ?? mark) : "";
}

/** Whatever is interpolated stays text, unless it is itself `Html`. */
export const html = (parts: TemplateStringsArray, ...values: Content[]) =>
  new Html(parts.map((part, at) => part + render(values[at])).join(""));

/** For our own style sheets. Never for anything that a person typed. */
export const trusted = (text: string) => new Html(text);
