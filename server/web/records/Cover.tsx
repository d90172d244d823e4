const RIDGE_PATHS = [
  'M0 104L38 82l24 12 52-44 34 30 22-10 46 34 48-38 36 24 28-12 62 36V220H0z',
  'M0 132l52-20 44 18 58-26 62 38 50-22 58 20 66-24V220H0z',
  'M0 160l70-14 66 22 74-20 80 24 100-20V220H0z',
  'M0 192l96-12 104 18 92-14 98 10V220H0z',
];

/** A record's cover photo, or drawn ridges where it has none. */
export function Cover({ url, isLazy = false }: { url: string | null; isLazy?: boolean }) {
  if (url) return <img class="cover" src={url} alt="" loading={isLazy ? 'lazy' : 'eager'} />;
  return (
    <svg class="cover ridges" viewBox="0 0 390 220" preserveAspectRatio="none" aria-hidden="true">
      {RIDGE_PATHS.map((path) => (
        <path d={path} />
      ))}
    </svg>
  );
}
