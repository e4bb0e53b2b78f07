// What is said around a thought, and is no part of it.

// In small letters or starting a sentence only: "ER" and "UM" are names.
const HESITATION = /(?:, | |^)(?:[Uu]m+|[Uu]h+m?|[Ee]rm+|[Ee]r|[Hh]m+|[Aa]h)(?:[,.]|(?= |$))/g
const CLEARS_THROAT =
  /^(?:(?:ok(?:ay)?|oh|so|yeah|actually|alright|all right|hey(?: siri| google)?|(?:right|well)(?=,| (?:so|remind|add|put|can|i|we|don't|note)\b)|and|also)[,.]? )+/i
/** The "at 3" of "at 3, no sorry, at 4". */
const TAKEN_BACK =
  /\b(at|on) [^\s,]+(?: [ap]\.?m\.?)?,? (?:no,? )?(?:sorry|wait|actually|i mean|make that),? (?=\1 )/gi
const ASKS = /^(?:please,? )?(?:(?:can|could|will|would) you )?(?:(?:please|just|also),? )*/i
const THANKS =
  /(?:,? (?:please|for me please|(?<!\b(?:say|a|send|write) )(?:thanks|thank you)))*[.?!]?$/i
const NOTE_OPENING =
  /^(?:note to self|(?:make|take|add) a note|(?:quick|new) note|note(?: down| that)|(?:write|jot) down)[,:]?(?: (?:to|that|of|about))? /i

export function withoutFillers(said: string): string {
  return said.replace(HESITATION, '').replace(TAKEN_BACK, '').trim().replace(CLEARS_THROAT, '')
}

/** "Can you … please". */
export function withoutPoliteness(said: string): string {
  return said.replaceAll('’', "'").replace(ASKS, '').replace(THANKS, '')
}

/** "Note to self …". */
export function withoutNoteOpening(said: string): string {
  return said.replace(NOTE_OPENING, '')
}
