const CHANNEL_OFFSETS = [1, 3, 5];

function readChannel(color: string, offset: number): number {
  return parseInt(color.slice(offset, offset + 2), 16);
}

/** Returns the opaque result of `foreground` at `opacity` over `background`. All colours are `#RRGGBB`. */
export function blendColors(foreground: string, background: string, opacity: number): string {
  const channels = CHANNEL_OFFSETS.map((offset) =>
    Math.round(readChannel(foreground, offset) * opacity + readChannel(background, offset) * (1 - opacity)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}
