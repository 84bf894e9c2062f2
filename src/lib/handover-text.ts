import { t } from 'i18next';

import type { Schemas } from './api/types';

// Five sections of this many lines of this length stay under a message's limit.
const MAX_LINE_COUNT = 7;
const MAX_LINE_LENGTH = 90;

type SectionName = keyof Schemas['HandoverCounts'];

function joinParts(...parts: (string | null)[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Writes the handover as a message. An empty section says so, because that is news too. */
export function buildHandoverText(handover: Schemas['Handover'], sinceText: string): string {
  const describeOrder = (order: Schemas['WorkOrderSummary']) =>
    joinParts(order.reference, order.title, order.device_name);
  const linesBySection: Record<SectionName, string[]> = {
    open_events: handover.open_events.map((event) =>
      joinParts(`P${event.priority}`, event.alarm_name, event.tag.device_name),
    ),
    open_work_orders: handover.open_work_orders.map(describeOrder),
    triggered_alarms: handover.triggered_alarms.map((alarm) =>
      joinParts(`${alarm.event_count} × ${alarm.name}`, alarm.device_name),
    ),
    completed_work_orders: handover.completed_work_orders.map(describeOrder),
    notes: handover.notes.map((note) => joinParts(note.device_name, note.text.replace(/\s+/g, ' '))),
  };

  const sections = (Object.keys(linesBySection) as SectionName[]).map((name) => {
    const lines = linesBySection[name].slice(0, MAX_LINE_COUNT).map(truncateLine);
    const hiddenCount = handover.counts[name] - lines.length;
    if (hiddenCount > 0) lines.push(t('handover.more', { count: hiddenCount }));
    return [
      `${t(`handover.sections.${name}`)} (${handover.counts[name]})`,
      ...lines.map((line) => `• ${line}`),
    ].join('\n');
  });
  return [t('handover.messageTitle', { time: sinceText }), ...sections].join('\n\n');
}

function truncateLine(line: string): string {
  const characters = [...line];
  return characters.length > MAX_LINE_LENGTH ? `${characters.slice(0, MAX_LINE_LENGTH - 1).join('')}…` : line;
}
