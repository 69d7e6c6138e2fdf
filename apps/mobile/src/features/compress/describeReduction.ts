import type { ReducedCopy } from '../../library/compression/reducedCopy';
import { formatFileSize } from '../../ui/format';

interface ReductionSummary {
  title: string;
  message: string;
  missesTarget: boolean;
}

export function describeReduction({
  goal,
  sizeBytes,
  originalSizeBytes,
  info,
}: ReducedCopy): ReductionSummary {
  const size = formatFileSize(sizeBytes);
  if ('maxBytes' in goal && sizeBytes > goal.maxBytes) {
    const advice = info.pageCount > 1 ? ' To go lower, split it or remove pages.' : '';
    return {
      title: `Can't reach ${formatFileSize(goal.maxBytes)}`,
      message: `The smallest this PDF can be and stay readable is ${size}.${advice}`,
      missesTarget: true,
    };
  }
  if (sizeBytes >= originalSizeBytes) {
    const message =
      'maxBytes' in goal
        ? `At ${size}, it's within your limit. You can share it as it is.`
        : `This setting can't make it smaller than ${size}. Only photos and scans can be reduced.`;
    return { title: 'This PDF is already small', message, missesTarget: false };
  }
  const percentage = Math.floor(100 * (1 - sizeBytes / originalSizeBytes));
  const saving = percentage === 0 ? 'Slightly' : `${percentage}%`;
  const roundsUpToLimit =
    'maxBytes' in goal && sizeBytes < goal.maxBytes && size === formatFileSize(goal.maxBytes);
  return {
    title: roundsUpToLimit ? `Reduced to under ${size}` : `Reduced to ${size}`,
    message: `${saving} smaller than the original's ${formatFileSize(originalSizeBytes)}. Zoom in to check the small print.`,
    missesTarget: false,
  };
}
