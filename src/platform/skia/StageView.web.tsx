import type { Stage } from './index.web';

/** Fills its parent with whatever the stage last presented. */
export function StageView({ stage: { canvas } }: { stage: Stage }) {
  const mount = (parent: HTMLDivElement | null) => {
    if (!parent || canvas.parentNode === parent) return;
    canvas.setAttribute('style', 'display: block; width: 100%; height: 100%');
    parent.replaceChildren(canvas);
  };
  return <div ref={mount} style={{ position: 'absolute', inset: 0 }} />;
}
