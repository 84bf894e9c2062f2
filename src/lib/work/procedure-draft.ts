import { randomUUID } from 'expo-crypto';
import { z } from 'zod';

import { ApiError, getErrorMessage } from '@/lib/api/errors';
import type { Schemas } from '@/lib/api/types';
import { decimalText, requiredText } from '@/lib/form-schemas';

import type { Step } from './queries';

export const STEP_TYPES = ['instruction', 'data', 'photo', 'check', 'signature'] as const;
export const MAX_STEP_COUNT = 200;
export const MAX_ATTACHMENT_COUNT = 20;

export const webUrlText = requiredText
  .regex(/^https?:\/\/[^\s/]+\S*$/i, 'invalid_url')
  .max(2000, 'max_length');

const optionalDecimalText = z
  .string()
  .trim()
  .transform((text) => text || null)
  .pipe(decimalText.nullable());

const attachmentSchema = z.object({
  kind: z.enum(['image', 'video', 'link', 'pdf', 'model']),
  name: z.string().trim(),
  url: z.string(),
  media_id: z.string().nullable(),
});

const stepSchema = z
  .object({
    type: z.enum(STEP_TYPES),
    text: requiredText.max(4000, 'max_length'),
    required: z.boolean(),
    min: optionalDecimalText,
    max: optionalDecimalText,
    unit: z.string().trim().max(30, 'max_length'),
    tag_id: z.string().nullable(),
    tolerance: optionalDecimalText.refine((value) => value === null || value >= 0, 'tolerance_negative'),
    is_gate: z.boolean(),
    anchor: z.custom<Step['anchor']>(),
    attachments: z.array(attachmentSchema),
  })
  .refine(({ min, max }) => min === null || max === null || min <= max, {
    path: ['max'],
    error: 'range_reversed',
  });

const procedureSchema = z.object({
  title: requiredText.max(200, 'max_length'),
  is_training: z.boolean(),
  steps: z.array(stepSchema).min(1, 'step_required'),
});

export type ProcedureContent = z.output<typeof procedureSchema>;
export type AttachmentDraft = z.input<typeof attachmentSchema>;
export type StepDraft = z.input<typeof stepSchema> & { key: string };

export type ProcedureDraft = {
  id: string;
  /** The version that the edit started from; null for a new procedure. */
  baseVersion: number | null;
  title: string;
  is_training: boolean;
  steps: StepDraft[];
};

export function createEmptyStep(): StepDraft {
  return {
    key: randomUUID(),
    type: 'instruction',
    text: '',
    required: true,
    min: '',
    max: '',
    unit: '',
    tag_id: null,
    tolerance: '',
    is_gate: false,
    anchor: null,
    attachments: [],
  };
}

function createStepDraft({
  id,
  type,
  text,
  required,
  min,
  max,
  unit,
  tag_id,
  tolerance,
  is_gate,
  anchor,
  attachments,
}: Step): StepDraft {
  return {
    key: id,
    type,
    text,
    required,
    min: String(min ?? ''),
    max: String(max ?? ''),
    unit,
    tag_id,
    tolerance: String(tolerance ?? ''),
    is_gate,
    anchor,
    attachments: attachments.map(({ kind, name, url, media }) => ({
      kind,
      name: name || (media?.name ?? ''),
      url,
      media_id: media?.id ?? null,
    })),
  };
}

export function createDraft({
  id,
  version,
  title,
  is_training,
  steps,
}: Schemas['Procedure']): ProcedureDraft {
  return { id, baseVersion: version, title, is_training, steps: steps.map(createStepDraft) };
}

/** A draft keeps the limits of a step that is no longer a data step, in case the user switches back. */
function dropUnusedFields(step: StepDraft): StepDraft {
  if (step.type !== 'data') return { ...step, min: '', max: '', unit: '', tag_id: null, tolerance: '' };
  return step.tag_id ? step : { ...step, tolerance: '' };
}

export function parseDraft(draft: ProcedureDraft): z.ZodSafeParseResult<ProcedureContent> {
  return procedureSchema.safeParse({ ...draft, steps: draft.steps.map(dropUnusedFields) });
}

export function parseStep(step: StepDraft): z.ZodSafeParseResult<ProcedureContent['steps'][number]> {
  return stepSchema.safeParse(dropUnusedFields(step));
}

export function hasSameContent(procedure: Schemas['Procedure'], content: ProcedureContent): boolean {
  return JSON.stringify(parseDraft(createDraft(procedure)).data) === JSON.stringify(content);
}

/** Returns what to tell the user about the first issue with the field `name`. */
export function describeIssue(result: z.ZodSafeParseResult<unknown>, name: string): string | undefined {
  const issue = result.error?.issues.find(({ path }) => path.length === 1 && path[0] === name);
  return issue && getErrorMessage(new ApiError({ code: issue.message, field: name }));
}
