import { formatValueRange } from '@leads/contract/catalogue/money';
import { nameOf, type TargetSummary } from '@leads/contract/catalogue/target';
import { stageLabels, tradeLabels } from '@leads/contract/catalogue/vocabulary';
import { formatClockTime, formatDate } from '@leads/contract/dates/calendar';
import { joinFacts } from '../../ui/format/line';
import { formatAddress, formatTown } from '../../ui/format/place';
import { bidStatus } from '../projects/bid-status';

/** One line, to go below the name. */
export function glanceAt(target: TargetSummary, today: string): string {
  const town = formatTown(target);
  if (target.kind === 'company') return joinFacts(tradeLabels[target.type], town);
  const { stage } = target;
  return joinFacts(
    stageLabels[stage],
    formatValueRange(target),
    bidStatus(target, today)?.text,
    town,
  );
}

/** For someone without the app, who may read it days later: the bid date is given in full. */
export function plainTextSummary(target: TargetSummary, message: string): string {
  const facts =
    target.kind === 'company'
      ? [tradeLabels[target.type]]
      : [
          joinFacts(stageLabels[target.stage], formatValueRange(target), target.buildingType),
          target.bidDate &&
            joinFacts(
              `Bid date: ${formatDate(target.bidDate)}`,
              target.bidTime && formatClockTime(target.bidTime),
            ),
        ];
  const summary = [nameOf(target), ...facts, formatAddress(target)].filter(Boolean).join('\n');
  return [message.trim(), summary].filter(Boolean).join('\n\n');
}
