import type { ReactNode } from "react";
import Svg, { Circle, G, Path } from "react-native-svg";
import { brandColors } from "../../styles";

const SCALLOP_COUNT = 16;
const DISC_RADIUS = 40;

const scallopCenters = Array.from({ length: SCALLOP_COUNT }, (_, index) => {
  const angle = (2 * Math.PI * index) / SCALLOP_COUNT;
  return {
    cx: DISC_RADIUS * Math.cos(angle),
    cy: DISC_RADIUS * Math.sin(angle)
  };
});

/** Chancery's mark: a scalloped seal with a C around the face of a stamp. */
export function BrandMark({ size }: { size: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="-50 -50 100 100" aria-hidden>
      <G fill={brandColors.primary}>
        <Circle r={DISC_RADIUS} />
        {scallopCenters.map((center, index) => (
          <Circle key={index} r={9.5} {...center} />
        ))}
      </G>
      <G fill="none" stroke={brandColors.onBrand} strokeLinecap="round">
        <Circle r={36} strokeWidth={2} />
        <Path d="M15.5 -15.5A22 22 0 1 0 15.5 15.5" strokeWidth={9} />
      </G>
      <Path
        d="M0 -8 8 0 0 8 -8 0Z"
        fill={brandColors.onBrand}
        stroke={brandColors.onBrand}
        strokeLinejoin="round"
        strokeWidth={2}
      />
    </Svg>
  );
}
