import { useEffect, useState } from 'react';

const USUAL_REM = 16;

/** A browser has no event for its text size, so this watches a box one rem wide. */
export function useSystemTextScale(): number {
  const [scale, setScale] = useState(1);

  useEffect(() => {
    const ruler = document.body.appendChild(document.createElement('div'));
    ruler.style.width = '1rem';
    const observer = new ResizeObserver(() => setScale(ruler.offsetWidth / USUAL_REM));
    observer.observe(ruler);
    return () => {
      observer.disconnect();
      ruler.remove();
    };
  }, []);

  return scale;
}
