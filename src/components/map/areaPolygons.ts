import type { AreaRead } from '../../api/generatedApi';
import type { MapPolygon } from '../../services/MapService';
import { isRiskLevel, RISK_COLORS } from '../../theme/riskLevels';
import { getAreaShape } from '../../utils/areaGeometry';
import { simplifyShape } from '../../utils/areaOutline';

/** Alpha channels of a hexadecimal colour. */
const FILL_ALPHA = '38';
const SELECTED_FILL_ALPHA = '57';

/** Lowest level first, so that higher levels are drawn on top. `tolerance` is in degrees. */
export function buildAreaPolygons(
  areas: AreaRead[],
  tolerance: number,
  selectedId?: string,
): MapPolygon[] {
  return [...areas]
    .sort((first, second) => first.level - second.level)
    .flatMap(area => {
      const shape = getAreaShape(area);
      if (!shape || !isRiskLevel(area.level)) {
        return [];
      }
      const { outerRing, holes } = simplifyShape(shape, tolerance);
      const color = RISK_COLORS[area.level].fill;
      const isSelected = area.id === selectedId;
      return {
        key: area.id,
        outerRing,
        holes,
        fillColor: color + (isSelected ? SELECTED_FILL_ALPHA : FILL_ALPHA),
        strokeColor: color,
        strokeWidth: isSelected ? 3.5 : 2,
      };
    });
}
