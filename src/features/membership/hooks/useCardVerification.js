import { useState } from 'react';
import { isRefusal, useCommand, useDevice } from '../../../data';
import { useActiveOrg } from '../../organizations';
import { buildVerdict } from '../services/verdicts';

export function useCardVerification() {
  const { orgId } = useActiveOrg();
  const { haptics } = useDevice();
  const { run, isBusy } = useCommand('verifyMembershipCard');
  const [verdict, setVerdict] = useState(null);

  async function fetchVerdict(code) {
    try {
      return buildVerdict(await run({ orgId, code }));
    } catch (error) {
      const title = isRefusal(error) ? 'Not valid' : "Couldn't check this card";
      return { tone: 'danger', title, detail: error.message };
    }
  }

  async function verifyCode(code) {
    setVerdict(null);
    const nextVerdict = await fetchVerdict(code);
    if (nextVerdict.tone === 'danger') haptics.error();
    else haptics.success();
    setVerdict(nextVerdict);
  }

  return { verdict, verifyCode, isVerifying: isBusy, clearVerdict: () => setVerdict(null) };
}
