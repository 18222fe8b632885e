import { colorSchemes } from '@bank/client/design';
import { create as createQrCode } from 'qrcode';
import { useMemo } from 'react';

/** ISO/IEC 18004 requires a margin of four modules. */
const QUIET_ZONE = 4;

function buildQrPath(payload: string): { path: string; size: number } {
  const { modules } = createQrCode(payload, { errorCorrectionLevel: 'M' });
  let path = '';
  for (let row = 0; row < modules.size; row++) {
    for (let column = 0; column < modules.size; column++) {
      if (modules.get(row, column)) path += `M${column + QUIET_ZONE} ${row + QUIET_ZONE}h1v1h-1z`;
    }
  }
  return { path, size: modules.size + 2 * QUIET_ZONE };
}

/** Dark on white in both themes, because many scanners cannot read an inverted code. */
export function QrCodeImage({ payload, label }: { payload: string; label: string }) {
  const { path, size } = useMemo(() => buildQrPath(payload), [payload]);
  return (
    <svg role="img" aria-label={label} viewBox={`0 0 ${size} ${size}`} shapeRendering="crispEdges">
      <rect width={size} height={size} fill={colorSchemes.light.background} />
      <path d={path} fill={colorSchemes.light.text} />
    </svg>
  );
}
