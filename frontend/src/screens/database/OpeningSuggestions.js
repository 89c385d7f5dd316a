import { lruMemoize } from '@reduxjs/toolkit';
import { loadOpeningSearch } from '@rookscout/core/masters/search/openingNames.js';
import { useEffect, useState } from 'react';
import Card from '../../components/Card.js';
import ListRow from '../../components/ListRow.js';

const MAX_SUGGESTIONS = 3;

const loadSearchOnce = lruMemoize(loadOpeningSearch);

/** Named openings that match the typed `text`, until it is one of them. */
export default function OpeningSuggestions({ text, onSelect }) {
  const [search, setSearch] = useState(null);
  useEffect(() => {
    loadSearchOnce().then((findOpenings) => setSearch({ findOpenings }), console.warn);
  }, []);

  const openings = search?.findOpenings(text).slice(0, MAX_SUGGESTIONS) ?? [];
  if (openings.length === 0 || openings[0].name === text) return null;
  return (
    <Card isFlush>
      {openings.map(({ name, eco }) => (
        <ListRow key={name} label={name} value={eco} onPress={() => onSelect(name)} />
      ))}
    </Card>
  );
}
