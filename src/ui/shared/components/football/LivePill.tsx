import { Glyph } from '../display/Glyph';
import { OutlinedPill } from '../display/OutlinedPill';
import { Pulse } from '../feedback/Pulse';

export function LivePill({ label }: { label: string }) {
  return (
    <OutlinedPill
      tone="primary"
      label={label}
      leading={
        <Pulse>
          <Glyph name="circle" size={9} color="primary" />
        </Pulse>
      }
    />
  );
}
