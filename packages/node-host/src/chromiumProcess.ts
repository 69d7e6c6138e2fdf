import type { Page } from 'puppeteer-core';
import { z } from 'zod';

const traceSchema = z.object({ traceEvents: z.array(z.looseObject({ name: z.string() })) });

const tracingStartedSchema = z.object({
  args: z.object({
    data: z.object({ frames: z.tuple([z.object({ processId: z.int().positive() })], z.unknown()) }),
  }),
});

/** Chromium runs several renderers, and only a trace says which of them has a given page. */
export async function findRendererPid(page: Page): Promise<number> {
  await page.tracing.start({ categories: ['disabled-by-default-devtools.timeline'] });
  const trace = Buffer.from((await page.tracing.stop()) ?? []).toString();
  const { traceEvents } = traceSchema.parse(JSON.parse(trace));
  const startEvent = traceEvents.find(({ name }) => name === 'TracingStartedInBrowser');
  return tracingStartedSchema.parse(startEvent).args.data.frames[0].processId;
}
