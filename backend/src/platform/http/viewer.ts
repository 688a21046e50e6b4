import type { Access } from '@afterglow/core/api/route';
import type { Whereabouts } from '@afterglow/core/channels/rights';
import type { ViewerContext } from '@afterglow/core/context/contract';
import { Refusal } from '../refusal';

/** Who is behind a request, and where. */
export interface Viewer extends Whereabouts {
  householdId: string | null;
  equipment: ViewerContext['equipment'];
  userId: string | null;
  signInId: string | null;
  /** A suspended household's viewers have a stranger's rights; this lets us tell them why. */
  suspended: boolean;
}

type HouseholdViewer = Viewer & { householdId: string };
export type SignedInViewer = HouseholdViewer & { userId: string; signInId: string };

export interface ViewerWithAccess {
  anyone: Viewer;
  household: HouseholdViewer;
  decoders: HouseholdViewer;
  account: SignedInViewer;
}

export function demandNotSuspended({ suspended }: { suspended: boolean }) {
  if (suspended) throw new Refusal('household_suspended', 'The subscription is on hold');
}

export function demandAccess(access: Access, viewer: Viewer) {
  if (access === 'anyone') return;
  demandNotSuspended(viewer);
  if (viewer.householdId === null || (access === 'account' && !viewer.signedIn)) {
    throw new Refusal('sign_in_required', 'Sign in to do this');
  }
  if (access === 'decoders' && viewer.equipment !== 'printed-logo') {
    throw new Refusal('other_equipment', 'Your decoder is served by our other app');
  }
}
