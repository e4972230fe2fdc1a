import { useMemo, type ReactNode, type Ref } from "react";
import Svg, { Path, Rect } from "react-native-svg";
import { encode } from "uqr";

const QUIET_ZONE = 4;

/** Black on white in both themes, which is what scanners read best. */
export function QrCode({
  text,
  size,
  ref,
}: {
  text: string;
  size: number;
  ref?: Ref<Svg>;
}): ReactNode {
  const { side, path } = useMemo(() => {
    const { size: side, data } = encode(text, { ecc: "M", border: QUIET_ZONE });
    const squares = data.flatMap((row, y) =>
      row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : "")),
    );
    return { side, path: squares.join("") };
  }, [text]);
  return (
    <Svg ref={ref} width={size} height={size} viewBox={`0 0 ${side} ${side}`}>
      <Rect width={side} height={side} fill="white" />
      <Path d={path} fill="black" />
    </Svg>
  );
}
