import { useState } from 'react';
import type { HealthProblem } from '@/core/health/import-health';
import { useHealth } from '@/state/health';
import { Banner } from '@/ui/Banner';
import { Sheet } from '@/ui/Sheet';
import { HealthExplainer } from './HealthExplainer';

/** A failure is in the import report, and an empty Health is no news to someone who uses files. */
const MESSAGES: Partial<Record<HealthProblem, string>> = {
  revoked: 'Health access is off. Workouts are kept.',
  noRoutes: 'Health gave workouts, but no routes.',
  locked: 'Import paused until the iPhone is unlocked.',
};

export function HealthBanner() {
  const problem = useHealth((health) => health.problem);
  const message = problem && MESSAGES[problem];
  // The key forgets a dismissal once the problem has changed or gone.
  return message ? <Problem key={problem} message={message} helps={problem !== 'locked'} /> : null;
}

function Problem({ message, helps }: { message: string; helps: boolean }) {
  const [view, setView] = useState<'banner' | 'help' | 'dismissed'>('banner');
  if (view === 'dismissed') return null;
  return (
    <>
      <Banner
        message={message}
        action={helps ? { label: 'Help', run: () => setView('help') } : undefined}
        onDismiss={() => setView('dismissed')}
      />
      {view === 'help' && (
        <Sheet title="Health" onClose={() => setView('banner')}>
          <HealthExplainer />
        </Sheet>
      )}
    </>
  );
}
