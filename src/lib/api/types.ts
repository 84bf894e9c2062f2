import type { components, paths } from './schema';

export type Schemas = components['schemas'];

/** The query parameters of `GET Path`. */
export type QueryOf<Path extends keyof paths> = paths[Path]['get'] extends {
  parameters: { query?: infer Query };
}
  ? NonNullable<Query>
  : never;
