import { encode } from "uqr";

/** A QR code with its quiet zone, as an SVG path on a square of `modules`. */
export function qrPath(value: string, ecc: "M" | "Q" = "Q") {
  const { data } = encode(value, { ecc, border: 4 });
  const runs = data.flatMap((row, y) =>
    [...row.map(Number).join("").matchAll(/1+/g)].map(
      ({ 0: run, index: x }) => `M${x} ${y}h${run.length}v1h-${run.length}z`,
    ),
  );
  return { modules: data.length, path: runs.join("") };
}
