import {useEffect, useState, type ReactNode} from 'react';

import {formatPhone} from '@domain/phone';
import {LOGINS} from '../logins';
import type {Text} from '../server/devServer';
import {DesktopPanel} from './DesktopPanel';
import {useHappenings} from './happenings';
import {PrinterPanel} from './PrinterPanel';
import {serverUrl} from './serverUrl';
import {SpeechPanel} from './SpeechPanel';
import {SWITCHES, useSwitches} from './switches';

function useTexts(): Text[] {
  const [texts, setTexts] = useState<Text[]>([]);
  useEffect(() => {
    const timer = setInterval(() => {
      fetch(`${serverUrl}/dev/texts`)
        .then(answer => answer.json())
        .then(setTexts, () => setTexts([]));
    }, 1000);
    return () => clearInterval(timer);
  }, []);
  return texts;
}

/** The rest of the pretend phone, beside the app. */
export function Panel(): ReactNode {
  const texts = useTexts();
  const switches = useSwitches();
  const happenings = useHappenings(state => state.list);
  return (
    <>
      <h2>Test logins</h2>
      {Object.values(LOGINS).map(({phone, who}) => (
        <p key={phone}>
          <b>{formatPhone(phone)}</b> {who}
        </p>
      ))}
      <h2>Text messages</h2>
      {texts.length === 0 && <p>Sign-in codes arrive here.</p>}
      {texts.map(({phone, text}) => (
        <p key={text}>
          <b>{text}</b> To {formatPhone(phone)}
        </p>
      ))}
      <h2>This phone</h2>
      {Object.entries(SWITCHES).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={switches[name as keyof typeof SWITCHES] ?? false}
            onChange={event =>
              useSwitches.setState({[name]: event.target.checked})
            }
          />
          {label}
        </label>
      ))}
      <DesktopPanel />
      <SpeechPanel />
      <PrinterPanel />
      {happenings.length > 0 && <h2>Handed to other apps</h2>}
      {happenings.slice(-5).map(({what, text, file}, at) => (
        <p key={at}>
          <b>{what}</b>
          {text}
          {file && (
            <a href={file.uri} target="_blank">
              {file.name}
            </a>
          )}
        </p>
      ))}
    </>
  );
}
