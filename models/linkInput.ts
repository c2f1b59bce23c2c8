import { z } from 'zod';

// A colon before a digit starts a port, as in "printer.local:8080".
const SCHEME_PATTERN = /^[a-z][a-z\d+.-]*:(?!\d)/i;
const LINK_PATTERN = /^(https?:\/\/[^\s/.]+\.[^\s/.]\S*|mailto:\S+@\S+)$/i;

function addDefaultScheme(address: string): string {
  if (SCHEME_PATTERN.test(address)) return address;
  return z.email().safeParse(address).success ? `mailto:${address}` : `https://${address}`;
}

export const linkInputSchema = z.object({
  address: z.string().trim().overwrite(addDefaultScheme).regex(LINK_PATTERN, 'linkInvalid'),
  /** The text to insert when none is selected. */
  text: z.string().trim(),
});

export type LinkInput = z.infer<typeof linkInputSchema>;
