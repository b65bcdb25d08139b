import type {ReactNode} from 'react';

import {useSpoken} from './standIns/speech';

export function SpeechPanel(): ReactNode {
  const {sentence} = useSpoken();
  return (
    <>
      <h2 id="spoken">What the microphone hears</h2>
      <p>
        <input
          aria-labelledby="spoken"
          dir="auto"
          style={{width: '100%'}}
          value={sentence}
          onChange={event => useSpoken.setState({sentence: event.target.value})}
        />
      </p>
    </>
  );
}
