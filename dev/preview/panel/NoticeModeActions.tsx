import { z } from 'zod';

import { requestDevRoute } from '../simulator/devServer';
import { ActionButton } from './controls';

const LABELS_BY_MODE = { accepting: 'Accept', refusing: 'Refuse', unavailable: 'Go down' };

/** Sets how the fake notification system answers the account linked with `email`. */
export function NoticeModeActions({ email }: { email: string }) {
  return (
    <div className="actions">
      <p>Filing</p>
      {Object.entries(LABELS_BY_MODE).map(([mode, label]) => (
        <ActionButton
          key={mode}
          label={label}
          onClick={() => requestDevRoute('PUT', '/dev/notice/mode', z.void(), { email, mode })}
        />
      ))}
    </div>
  );
}
