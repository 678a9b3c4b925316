import { useContactLinks } from '@/hooks/useContactLinks';
import { useWorkspace } from '@/hooks/useWorkspace';
import { PLAN_NAMES } from '@/models/plans';

/** Returns a function that starts a mail to sales. Its subject has the id that `set-plan` needs. */
export function useRequestPlan(): (plan: 'pro' | 'custom', contactEmail: string) => Promise<void> {
  const { id, name } = useWorkspace();
  const { writeMail } = useContactLinks();
  return (plan, contactEmail) =>
    writeMail(contactEmail, `Jobslip ${PLAN_NAMES[plan]} plan for ${name} (account ${id})`);
}
