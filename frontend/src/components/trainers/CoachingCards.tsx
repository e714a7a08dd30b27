import type { ReactNode } from 'react';
import { useCoachingQuery } from '../../hooks/trainers/useCoaching';
import { AssignedWorkoutCard } from './AssignedWorkoutCard';
import { InvitationCard } from './InvitationCard';

/** The newest invitation and the assigned workout. Most members have neither, so it has no skeleton. */
export function CoachingCards(): ReactNode {
  const coaching = useCoachingQuery().data;
  if (!coaching) return null;
  const { activeLink, program, invitations } = coaching;
  return (
    <>
      {invitations[0] && <InvitationCard invitation={invitations[0]} />}
      {activeLink && program && (
        <AssignedWorkoutCard program={program} trainerUsername={activeLink.trainerUsername} />
      )}
    </>
  );
}
