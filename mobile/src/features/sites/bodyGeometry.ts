import type { InjectionSite } from '@halflight/core/records';

// Coordinates are in viewBox units, with x = 0 on the body's midline.

export const BODY_WIDTH = 140;
export const BODY_HEIGHT = 220;

export const BODY_OUTLINE_PATH =
  'M8,3.5C10.1,5.5,11.1,9.7,11.5,13C11.9,16.5,10.9,20.8,10,24C9.3,26.7,7.2,28.6,7,31C6.8,33.3,7,36.1,8.5,38C10.5,40.6,16,41.9,20,43.5C24.2,45.2,29.5,45.5,33,48C36.3,50.4,38.6,53.8,40.5,58C42.9,63.3,43.1,71.4,44.5,78C45.9,84.4,47.3,90.7,49,97C50.8,103.4,53.4,109.5,55,116C56.7,122.8,57.4,131,59,137C60.2,141.6,63,145.3,63,149C63,152.2,61.5,157.7,60,158C58.6,158.3,55.9,154.6,54.5,152C52.7,148.7,53,143.6,51.5,139C49.7,133.4,46.3,127.1,44,121C41.6,114.8,39.5,108.2,37.5,102C35.7,96.2,34,90.2,32.5,85C31.2,80.7,29.8,72.9,29,73C28.1,73.1,28.1,81.2,27.5,86C26.7,92,24.4,99.5,24.5,106C24.6,112.2,26.3,117.7,27.5,124C28.9,131,31.7,138,32.5,146C33.5,155.2,32.8,165.6,32,176C31.1,187.5,27.8,200.1,27,212C26.2,223.5,31.7,241.3,27,246C23.7,249.3,13.4,249.3,10,246C5.2,241.4,9.5,223.7,8.5,213C7.6,202.7,5.7,192.2,4.5,183C3.5,175.1,3.1,164.9,1.8,161C1.3,159.5,0.6,158,0,158C-0.6,158,-1.3,159.5,-1.8,161C-3.1,164.9,-3.5,175.1,-4.5,183C-5.7,192.2,-7.6,202.7,-8.5,213C-9.5,223.7,-5.2,241.4,-10,246C-13.4,249.3,-23.7,249.3,-27,246C-31.7,241.3,-26.2,223.5,-27,212C-27.8,200.1,-31.1,187.5,-32,176C-32.8,165.6,-33.5,155.2,-32.5,146C-31.7,138,-28.9,131,-27.5,124C-26.3,117.7,-24.6,112.2,-24.5,106C-24.4,99.5,-26.7,92,-27.5,86C-28.1,81.2,-28.1,73.1,-29,73C-29.8,72.9,-31.2,80.7,-32.5,85C-34,90.2,-35.7,96.2,-37.5,102C-39.5,108.2,-41.6,114.8,-44,121C-46.3,127.1,-49.7,133.4,-51.5,139C-53,143.6,-52.7,148.7,-54.5,152C-55.9,154.6,-58.6,158.3,-60,158C-61.5,157.7,-63,152.2,-63,149C-63,145.3,-60.2,141.6,-59,137C-57.4,131,-56.7,122.8,-55,116C-53.4,109.5,-50.8,103.4,-49,97C-47.3,90.7,-45.9,84.4,-44.5,78C-43.1,71.4,-42.9,63.3,-40.5,58C-38.6,53.8,-36.3,50.4,-33,48C-29.5,45.5,-24.2,45.2,-20,43.5C-16,41.9,-10.5,40.6,-8.5,38C-7,36.1,-6.8,33.3,-7,31C-7.2,28.6,-9.3,26.7,-10,24C-10.9,20.8,-11.9,16.5,-11.5,13C-11.1,9.7,-10.1,5.5,-8,3.5C-6.1,1.7,-2.7,1,0,1C2.7,1,6.1,1.7,8,3.5';

export const BODY_VIEWS = ['front', 'back'] as const;
export type BodyView = (typeof BODY_VIEWS)[number];

/** The lines that distinguish the views: chin and collarbones, or spine and shoulder blades. */
export const BODY_DETAIL_PATHS: Record<BodyView, string> = {
  front: 'M-7,29Q0,36,7,29M-19,46L-5,47M19,46L5,47',
  back: 'M0,36V120M-10,57Q-9,74,-21,77M10,57Q9,74,21,77',
};

interface BodyRegion {
  name: 'arm' | 'abdomen' | 'middle' | 'thigh' | 'glute';
  /** The shape on the user's right. The left one is its reflection. */
  path: string;
  center: { x: number; y: number };
  /** The touch target, which extends from `innerX` to the edge of the diagram and holds the label. */
  target: { top: number; height: number; innerX: number };
}

export interface SiteRegion extends BodyRegion {
  site: InjectionSite;
  side: 'left' | 'center' | 'right';
}

const ARM: BodyRegion = {
  name: 'arm',
  path: 'M31.5,67Q35,62,40,64.5Q42,80,46,95Q43,99,38.5,97.5Q34,83,31.5,67Z',
  center: { x: 38, y: 80 },
  target: { top: 52, height: 46, innerX: 30 },
};

const ABDOMEN: BodyRegion = {
  name: 'abdomen',
  path: 'M12,101H19.5Q22.5,101,22.5,105Q22.5,116,25.5,127Q26,131,22.5,133Q17,136,12,136.5Q9,136.5,9,133V104Q9,101,12,101Z',
  center: { x: 16.5, y: 119 },
  target: { top: 98, height: 46, innerX: 8 },
};

/** Narrower than a touch target, so its target also covers the chest, between the arm targets. */
const MIDDLE: BodyRegion = {
  name: 'middle',
  path: 'M-3.5,101H3.5Q6.5,101,6.5,104V134Q6.5,137.5,3.5,137.5H-3.5Q-6.5,137.5,-6.5,134V104Q-6.5,101,-3.5,101Z',
  center: { x: 0, y: 119 },
  target: { top: 49, height: 95, innerX: 0 },
};

export const MIDDLE_TARGET_WIDTH = 2 * ARM.target.innerX;

/** Connects the label on the chest to the middle of the abdomen. */
export const MIDDLE_LEADER_PATH = 'M0,84V101';

const THIGH: BodyRegion = {
  name: 'thigh',
  path: 'M8,163Q18,158,29,162Q29.5,181,25,198Q18,202,11.5,198Q8,181,8,163Z',
  center: { x: 18.5, y: 180 },
  target: { top: 150, height: 60, innerX: 0 },
};

const GLUTE: BodyRegion = {
  name: 'glute',
  path: 'M2.5,131Q3,125,13,124.5Q23,124.5,26,130Q30,140,29,148Q26,157,15,157Q3,156,2.5,148Z',
  center: { x: 15.5, y: 141 },
  target: { top: 118, height: 56, innerX: 0 },
};

/**
 * The front is drawn as a mirror, so the user's left is on the left in both views. Where targets
 * overlap, the later one receives the touch.
 */
export const SITE_REGIONS: Record<BodyView, readonly SiteRegion[]> = {
  front: [
    { ...ARM, site: 'armL', side: 'left' },
    { ...ARM, site: 'armR', side: 'right' },
    { ...MIDDLE, site: 'abdomenMid', side: 'center' },
    { ...ABDOMEN, site: 'abdomenL', side: 'left' },
    { ...ABDOMEN, site: 'abdomenR', side: 'right' },
    { ...THIGH, site: 'thighL', side: 'left' },
    { ...THIGH, site: 'thighR', side: 'right' },
  ],
  back: [
    { ...ARM, site: 'armL', side: 'left' },
    { ...ARM, site: 'armR', side: 'right' },
    { ...GLUTE, site: 'gluteL', side: 'left' },
    { ...GLUTE, site: 'gluteR', side: 'right' },
  ],
};

/** Returns the first view that shows `site`, or null for "other". */
export function findBodyView(site: InjectionSite): BodyView | null {
  return (
    BODY_VIEWS.find((view) => SITE_REGIONS[view].some((region) => region.site === site)) ?? null
  );
}
