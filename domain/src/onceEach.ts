/**
 * Works something out once for each record, list or copy. An edit replaces these and never changes one,
 * so no answer outlives what it was worked out from.
 */
export function onceEach<Source extends object, Answer extends object>(
  workOut: (source: Source) => Answer,
): (source: Source) => Answer {
  const answers = new WeakMap<Source, Answer>();
  return (source) => {
    let answer = answers.get(source);
    if (!answer) answers.set(source, (answer = workOut(source)));
    return answer;
  };
}
