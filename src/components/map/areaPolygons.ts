import type { AreaRead } from '../../api/generatedApi';
import type { MapPolygon } from '../../services/MapService';
import { isRiskLevel, RISK_COLORS } from '../../theme/riskLevels';
import { getAreaShape } from '../../utils/areaGeometry';

/** The alpha channel of a hexadecimal colour. */
const FILL_ALPHA = '3D';

/** Skips malformed `areas`. */
export function buildAreaPolygons(areas: AreaRead[]): MapPolygon[] {
  return areas.flatMap(area => {
    const shape = getAreaShape(area);
    if (!shape || !isRiskLevel(area.level)) {
      return [];
    }
    const color = RISK_COLORS[area.level].fill;
    return {
      key: area.id,
      outerRing: shape.outerRing,
      holes: shape.holes,
      fillColor: color + FILL_ALPHA,
      strokeColor: color,
      strokeWidth: 2,
    };
  });
}
