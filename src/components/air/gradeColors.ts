import type { Grade } from '@/domain/air/grades';
import type { Colors } from '@/theme/tokens';

const GRADE_COLORS = { 1: 'good', 2: 'moderate', 3: 'unhealthy', 4: 'veryUnhealthy' } as const;

export function getGradeColor(grade: Grade | null): keyof Colors {
  return grade === null ? 'secondaryText' : GRADE_COLORS[grade];
}
