import { accessEndsAt } from '@fairywren/common';
import { shallowEqual } from 'react-redux';

import { daysBetween, formatDay, toDay } from '../../domain/dates';
import { countOf } from '../../domain/text';
import { useAppSelector } from '../../hooks/useRecords';
import { selectStanding, type AccessState, type Standing } from '../../store/access';
import type { Hue } from '../../theme/palette';

type Words = {
  /** A few words, for a pill or a row. */
  status: string;
  hue: Hue;
  title: string;
  text: string;
  /** What Home says, when there is something she would want to know. */
  notice?: string;
};

const REMIND_FROM_DAYS = 2;

export const CHECKING: Words = {
  status: 'Not checked yet',
  hue: 'grey',
  title: 'Checking your subscription',
  text: 'This takes a moment, and needs the internet.',
};

function wordsFor(standing: Standing, { entitlement, now, wasTrial }: AccessState): Words {
  const lastDay = toDay(new Date(entitlement?.expiresAt ?? now));
  const date = formatDay(lastDay, 'long');
  const plan = wasTrial ? 'free trial' : 'subscription';
  switch (standing) {
    case 'unknown':
      return CHECKING;
    case 'none':
      return {
        status: 'Not started',
        hue: 'grey',
        title: 'Get your evenings back',
        text: 'Adding and editing records need a trial or a subscription.',
      };
    case 'trial': {
      const left = daysBetween(toDay(new Date(now)), lastDay);
      const when = ['today', 'tomorrow'][left] ?? `in ${left} days`;
      return {
        status: `Free trial, ${left === 0 ? 'last day' : `${countOf(left, 'day')} left`}`,
        hue: 'violet',
        title: 'You’re on your free trial',
        text: `It runs until ${date}.`,
        notice: left <= REMIND_FROM_DAYS ? `Your free trial ends ${when}.` : undefined,
      };
    }
    case 'active':
      return {
        status: 'Active',
        hue: 'green',
        title: 'You’re subscribed',
        text: `Your subscription runs until ${date}.`,
      };
    case 'grace': {
      const until = formatDay(toDay(new Date(accessEndsAt(entitlement))), 'weekday');
      const text = `Your ${plan} ran until ${date}, and no renewal has been confirmed. You can keep editing until ${until}.`;
      return {
        status: 'Renewal not confirmed',
        hue: 'amber',
        title: 'Waiting for your renewal',
        text,
        notice: text,
      };
    }
    case 'ended':
      return {
        status: wasTrial ? 'Free trial ended' : 'Ended',
        hue: 'amber',
        title: `Your ${plan} has ended`,
        text: 'Your records are safe, and you can still read, print and export them. Adding and editing need a subscription.',
        notice: `Your ${plan} has ended. You can still read, print and export.`,
      };
  }
}

/** Where her subscription stands, in the words that every screen uses for it. */
export function useStanding(): Words & { standing: Standing } {
  return useAppSelector((state) => {
    const standing = selectStanding(state);
    return { standing, ...wordsFor(standing, state.access) };
  }, shallowEqual);
}
