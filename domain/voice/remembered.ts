/** Works each answer out once, when it is first asked for. */
export function remembered<Key, Answer extends object>(
  workOut: (key: Key) => Answer,
): (key: Key) => Answer {
  const answers = new Map<Key, Answer>();
  return key => {
    let answer = answers.get(key);
    if (!answer) {
      answer = workOut(key);
      answers.set(key, answer);
    }
    return answer;
  };
}
