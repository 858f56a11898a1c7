/** A stamp counts microseconds. On the wire it is a time with six decimals. */
export function cursorOf(stamp: bigint): string {
  const toMillisecond = new Date(Number(stamp / 1000n)).toISOString();
  return `${toMillisecond.slice(0, -1)}${String(stamp % 1000n).padStart(3, '0')}Z`;
}

export function stampOf(cursor: string): bigint {
  const microseconds = /\.\d{3}(\d{1,3})/.exec(cursor)?.[1] ?? '';
  return (
    BigInt(Date.parse(cursor)) * 1000n + BigInt(microseconds.padEnd(3, '0'))
  );
}
