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
}

export type HouseholdViewer = Viewer & { householdId: string };
export type SignedInViewer = HouseholdViewer & { userId: string; signInId: string };

export interface ViewerWithAccess {
  anyone: Viewer;
  household: HouseholdViewer;
  decoders: HouseholdViewer;
  account: SignedInViewer;
}

export function demandAccess(access: Access, viewer: Viewer) {
  if (access === 'anyone') return;
  if (viewer.householdId === null || (access === 'account' && !viewer.signedIn)) {
    throw new Refusal('sign_in_required', 'Sign in to do this');
  }
  if (access === 'decoders' && viewer.equipment !== 'printed-logo') {
    throw new Refusal('other_equipment', 'Your decoder is served by our other app');
  }
}
