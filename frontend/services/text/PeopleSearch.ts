import { foldForSearch } from '@carehome/contract/text';

/** Keeps those whose text holds every word, in any order, case or accents. */
export function searchPeople<Person>(people: readonly Person[], search: string, textOf: (person: Person) => string) {
    const words = foldForSearch(search).split(' ');
    return people.filter((person) => {
        const text = foldForSearch(textOf(person));
        return words.every((word) => text.includes(word));
    });
}
