/** Names the voice at `index`. Android voices have no name, so they are numbered. */
export function getVoiceLabel(voices, index, translate) {
  return (
    voices[index].name ??
    translate('voiceSettings.numberedName', {number: index + 1})
  );
}
