import type { PendingSignOnLink } from '@paraph/api-schema';
import { type ReactNode, useState } from 'react';

import { CodeStep } from '@/components/account/code-step';
import { AddressStep } from '@/components/sign-on/address-step';
import { NameStep } from '@/components/sign-on/name-step';

/** The steps share one route, so that the link token is never part of a URL. */
export default function CompanySignOnScreen(): ReactNode {
  const [pendingLink, setPendingLink] = useState<PendingSignOnLink>();
  const [email, setEmail] = useState<string>();

  if (!pendingLink) return <NameStep onLinkRequired={setPendingLink} />;
  if (!email) return <AddressStep pendingLink={pendingLink} onCodeSent={setEmail} />;
  return <CodeStep email={email} linkToken={pendingLink.linkToken} />;
}
