import type { Category } from '../../api';
import type { ForwardJob, PlaceSelection, UnresolvedPlace } from '../../api/forwards';
import type { PickedPlace } from '../../components/pickers/PlacePicker';

/** Candidates below this confidence start unchecked. */
export const MIN_CHECKED_CONFIDENCE = 0.4;

/** What the user has changed, by the index of the place in its job. */
export interface ReviewEdits {
  checked: Record<number, boolean>;
  placements: Record<number, PickedPlace>;
}

export interface ReviewPlace {
  index: number;
  name: string;
  lat: number;
  lng: number;
  address: string | null;
  category: Category | null;
  note: string;
  layer: string | null;
  /** Null for a place that the user positioned. */
  confidence: number | null;
  isSaved: boolean;
  isChecked: boolean;
}

export interface Review {
  places: ReviewPlace[];
  unresolved: UnresolvedPlace[];
  /** The checked places, as the save request takes them. */
  selections: PlaceSelection[];
}

/** Applies the user's edits to a ready job. A place that is already saved starts unchecked. */
export function buildReview(job: ForwardJob, { checked, placements }: ReviewEdits): Review {
  const candidates = job.candidates.map((candidate) => ({
    ...candidate,
    isChecked:
      checked[candidate.index] ??
      (!candidate.isSaved && candidate.confidence >= MIN_CHECKED_CONFIDENCE),
  }));
  const placedByHand = job.unresolved.flatMap((place) => {
    const placement = placements[place.index];
    if (!placement) return [];
    return {
      ...place,
      ...placement,
      name: placement.name ?? place.name,
      address: placement.address ?? place.address,
      layer: null,
      confidence: null,
      isChecked: checked[place.index] ?? true,
    };
  });
  const places = [...candidates, ...placedByHand];
  return {
    places,
    unresolved: job.unresolved.filter((place) => !placements[place.index]),
    selections: places
      .filter((place) => place.isChecked)
      .map(({ index }) => ({ index, ...placements[index] })),
  };
}
