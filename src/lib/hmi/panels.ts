// How widgets, alarms and steps are laid out in AR. Sizes are metres.
import { t } from 'i18next';

import { COLORS, type ColorName } from '@/constants/colors';
import type { Schemas } from '@/lib/api/types';
import type { Panel, PanelBox, PanelShape } from '@/lib/ar/panels';
import { computeModelFit } from '@/lib/models/scene';
import { getValueDomain, splitIntoRuns, type Trend } from '@/lib/trend';

import { buildAssetScene } from './assets';
import { computeGaugeArc, formatReading, getPriorityColor, type Reading } from './reading';
import { describeTarget, getUrlHost, getWidgetTitle, type FileWidget, type ValueWidget } from './widgets';

// Light text on a dark card is legible against any camera picture.
const colors = COLORS.dark;

export const PANEL_SIZE = 0.5;
const CARD_HEIGHT = 0.2;
const PADDING = 0.03;
const LINE_HEIGHT_RATIO = 1.4;
const STEP_WIDTH = 0.9;
const STEP_CHARACTERS_PER_LINE = 38;
const MAX_STEP_LINE_COUNT = 8;

type TextOptions = Partial<PanelBox> & { fontSize?: number; color?: ColorName; isBold?: boolean };

function createText(
  text: string,
  { fontSize = 0.04, color = 'foreground', ...box }: TextOptions,
): PanelShape {
  const defaultBox = { x: 0, y: 0, width: PANEL_SIZE - 2 * PADDING, height: fontSize * LINE_HEIGHT_RATIO };
  return { type: 'text', text, fontSize, color: colors[color], ...defaultBox, ...box };
}

function createRectangle(
  color: ColorName,
  box: Partial<PanelBox> & Pick<PanelBox, 'width' | 'height'>,
): PanelShape {
  return { type: 'rectangle', color: colors[color], x: 0, y: 0, ...box };
}

function createCard(width: number, height: number, shapes: PanelShape[]): Panel {
  return { width, height, shapes: [createRectangle('card', { width, height }), ...shapes] };
}

function createValueTexts(reading: Reading, box: Partial<PanelBox> & { y: number }): PanelShape[] {
  const fontSize = reading.text.length > 5 ? 0.05 : 0.08;
  return [
    createText(reading.text, {
      ...box,
      fontSize,
      isBold: true,
      color: reading.isLive ? 'foreground' : 'muted',
    }),
    createText(reading.unit, { ...box, y: box.y - 0.07, fontSize: 0.035, color: 'muted' }),
  ];
}

function createGaugeShapes(reading: Reading): PanelShape[] {
  const { fraction, normalBand } = reading;
  const createArc = (
    range: [number, number],
    radius: number,
    color: ColorName,
    thickness: number,
  ): PanelShape => ({
    type: 'line',
    points: computeGaugeArc(...range, radius).map(([x, y]) => [x, y - 0.05]),
    color: colors[color],
    thickness,
  });
  const shapes = [createArc([0, 1], 0.16, 'border', 0.03)];
  if (fraction !== null) shapes.push(createArc([0, fraction], 0.16, reading.color, 0.03));
  if (fraction !== null && normalBand) shapes.push(createArc(normalBand, 0.19, 'muted', 0.006));
  return [...shapes, ...createValueTexts(reading, { y: -0.04, width: 0.27 })];
}

function createMeterShapes(reading: Reading): PanelShape[] {
  const { fraction, normalBand } = reading;
  // A text tag has no level.
  if (fraction === null && reading.isLive) return createValueTexts(reading, { y: 0 });
  const createBar = ([start, end]: [number, number], x: number, width: number, color: ColorName) =>
    createRectangle(color, { x, width, y: -0.16 + 0.15 * (start + end), height: 0.3 * (end - start) });
  const shapes = [createBar([0, 1], -0.14, 0.12, 'border')];
  if (fraction) shapes.push(createBar([0, fraction], -0.14, 0.12, reading.color));
  if (fraction !== null && normalBand) shapes.push(createBar(normalBand, -0.065, 0.006, 'muted'));
  return [...shapes, ...createValueTexts(reading, { x: 0.09, y: 0.01, width: 0.27 })];
}

function createTrendLines(trend: Trend, color: ColorName): PanelShape[] {
  const runs = splitIntoRuns(trend).filter((run) => run.length > 1);
  const [low, high] = getValueDomain(runs.flat().map(({ mean }) => mean));
  return runs.map((run) => ({
    type: 'line',
    points: run.map(({ time, mean }) => [
      -0.22 + (0.44 * (time - trend.startTime)) / (trend.endTime - trend.startTime),
      -0.16 + (0.18 * (mean - low)) / (high - low),
    ]),
    color: colors[color],
    thickness: 0.005,
  }));
}

/** A strip in the priority's colour, with its number, across the top of a card. */
function createPriorityStrip(priority: number | null, width: number, cardHeight: number): PanelShape[] {
  if (priority === null) return [];
  const y = cardHeight / 2 + 0.03;
  const color = priority === 2 || priority === 3 ? 'ink' : 'paper';
  return [
    createRectangle(getPriorityColor(priority), { y, width, height: 0.06 }),
    createText(t('alarms.priorityLabel', { priority }), { y, fontSize: 0.035, isBold: true, color }),
  ];
}

type ValueContent = { reading: Reading; trend?: Trend; uri?: string };

export function buildValuePanel(widget: ValueWidget, { reading, trend, uri }: ValueContent): Panel {
  const title = createText(getWidgetTitle(widget), { y: 0.2, isBold: true });
  const note = createText(reading.note ?? '', {
    y: -0.21,
    fontSize: 0.035,
    color: reading.isLive ? 'warning' : 'muted',
  });
  const strip = createPriorityStrip(widget.alarm_priority, PANEL_SIZE, PANEL_SIZE);
  const createValue = (y: number) =>
    createText(formatReading(reading), {
      y,
      fontSize: 0.055,
      isBold: true,
      color: reading.isLive ? 'foreground' : 'muted',
    });
  const createFrame = (shapes: PanelShape[]) =>
    createCard(PANEL_SIZE, PANEL_SIZE, [title, ...shapes, note, ...strip]);

  switch (widget.kind) {
    case 'gauge':
      return createFrame(createGaugeShapes(reading));
    case 'meter':
      return createFrame(createMeterShapes(reading));
    case 'trend':
      return createFrame([createValue(0.11), ...(trend ? createTrendLines(trend, reading.color) : [])]);
    case 'model3d': {
      // The model stands free between its title and its value.
      const scene = buildAssetScene(widget, { reading, colors, uri });
      const valueShapes = [
        createRectangle('card', { y: -0.19, width: PANEL_SIZE, height: 0.12 }),
        createValue(reading.note ? -0.165 : -0.19),
        note,
      ];
      const shapes: PanelShape[] = [
        createRectangle('card', { y: 0.21, width: PANEL_SIZE, height: 0.08 }),
        title,
        { type: 'model', scene, x: 0, y: 0.02, width: 0.28, height: 0.28 },
        ...(widget.tag ? valueShapes : []),
        ...strip,
      ];
      return { width: PANEL_SIZE, height: PANEL_SIZE, shapes };
    }
  }
}

function buildLinkPanel(title: string, subtitle: string): Panel {
  return createCard(PANEL_SIZE, CARD_HEIGHT, [
    createRectangle('primary', { y: -CARD_HEIGHT / 2, width: PANEL_SIZE, height: 0.012 }),
    createText(title, { y: 0.03, isBold: true }),
    createText(subtitle, { y: -0.035, fontSize: 0.032, color: 'muted' }),
  ]);
}

function buildMediaPanel(title: string, content: PanelShape): Panel {
  return createCard(PANEL_SIZE, PANEL_SIZE, [createText(title, { y: 0.2, isBold: true }), content]);
}

const MEDIA_BOX = { x: 0, y: -0.04, width: PANEL_SIZE - PADDING, height: 0.38 };

export function buildFilePanel(widget: FileWidget, uri: string | undefined): Panel {
  const title = getWidgetTitle(widget);
  if (widget.kind === 'image' && uri) return buildMediaPanel(title, { type: 'image', uri, ...MEDIA_BOX });
  return buildLinkPanel(title, describeTarget(widget));
}

export function buildAlarmPanel(alarm: Schemas['MapAlarm'], reading: Reading): Panel {
  const [width, height] = [0.7, 0.26];
  const color = reading.isLive ? 'foreground' : 'muted';
  return createCard(width, height, [
    createText(alarm.name, { y: 0.08, width: width - PADDING, isBold: true }),
    createText(formatReading(reading), { y: 0, fontSize: 0.07, isBold: true, color }),
    createText(reading.note ?? alarm.device_name, {
      y: -0.085,
      width: width - PADDING,
      fontSize: 0.035,
      color: 'muted',
    }),
    ...createPriorityStrip(alarm.priority, width, height),
  ]);
}

/** The first line of `text` is the heading. What does not fit is cut; the screen shows all of it. */
export function buildStepPanel(text: string): Panel {
  const [heading = '', ...bodyLines] = text.trim().split('\n');
  const countLines = (lines: string[], charactersPerLine: number) =>
    lines.reduce((count, line) => count + Math.max(1, Math.ceil(line.length / charactersPerLine)), 0);
  const measureText = (lineCount: number, fontSize: number) =>
    Math.min(lineCount, MAX_STEP_LINE_COUNT) * fontSize * LINE_HEIGHT_RATIO;
  const headingHeight = measureText(countLines([heading], STEP_CHARACTERS_PER_LINE * 0.7), 0.052);
  const bodyHeight = measureText(countLines(bodyLines, STEP_CHARACTERS_PER_LINE), 0.04);
  const height = headingHeight + bodyHeight + 3 * PADDING;
  const width = STEP_WIDTH - 2 * PADDING;
  return createCard(STEP_WIDTH, height, [
    createRectangle('primary', { y: height / 2, width: STEP_WIDTH, height: 0.016 }),
    createText(heading, { y: bodyHeight / 2, width, height: headingHeight, fontSize: 0.052, isBold: true }),
    ...(bodyHeight
      ? [createText(bodyLines.join('\n'), { y: -headingHeight / 2, width, height: bodyHeight })]
      : []),
  ]);
}

type AttachmentContent = { uri: string | undefined; isPlaying: boolean };

export function buildAttachmentPanel(
  { kind, name, url, media }: Schemas['Attachment'],
  { uri, isPlaying }: AttachmentContent,
): Panel {
  const title = name || media?.name || getUrlHost(url);
  if (uri && kind === 'image') return buildMediaPanel(title, { type: 'image', uri, ...MEDIA_BOX });
  if (uri && kind === 'video') {
    const box = { ...MEDIA_BOX, height: (MEDIA_BOX.width * 9) / 16 };
    const panel = buildMediaPanel(title, { type: 'video', uri, isPlaying, ...box });
    const hint = createText(t(isPlaying ? 'hmi.step.pause' : 'hmi.step.play'), {
      y: -0.21,
      fontSize: 0.032,
      color: 'muted',
    });
    return { ...panel, shapes: [...panel.shapes, hint] };
  }
  if (uri && media && kind === 'model') {
    const scene = { parts: [], file: { uri, fit: computeModelFit(media), yaw: 0 } };
    const box = { x: 0, y: 0, width: PANEL_SIZE, height: PANEL_SIZE };
    return { ...box, shapes: [{ type: 'model', scene, ...box }] };
  }
  return buildLinkPanel(title, kind === 'link' ? getUrlHost(url) : t(`hmi.attachmentKinds.${kind}`));
}
