import type { BlockReason, MedicalStatus } from '../schemas/codes';

interface BanPeriod {
  from: string;
  /** The last day, or null for a ban without an end. */
  to: string | null;
}

export interface Papers {
  licenceValidUntil: string;
  medicalStatus: MedicalStatus;
  bans: BanPeriod[];
}

interface Eligibility {
  /** The gravest reason, or null for a fighter who may fight. */
  blockedBy: BlockReason | null;
  /** A warning: the licence holds today but not on the gala's day. */
  licenceRunsOut: boolean;
}

export const banCovers = ({ from, to }: BanPeriod, day: string): boolean =>
  from <= day && (to === null || day <= to);

function blockOf(papers: Papers, today: string, galaDay: string): BlockReason | null {
  if (papers.bans.some((ban) => banCovers(ban, today) || banCovers(ban, galaDay))) return 'ban';
  if (papers.licenceValidUntil < today) return 'licence';
  return papers.medicalStatus === 'valid' ? null : 'medical';
}

export function eligibilityOf(papers: Papers | null, today: string, galaDay: string): Eligibility {
  if (!papers) return { blockedBy: 'no_passport', licenceRunsOut: false };
  return {
    blockedBy: blockOf(papers, today, galaDay),
    licenceRunsOut: today <= papers.licenceValidUntil && papers.licenceValidUntil < galaDay,
  };
}
