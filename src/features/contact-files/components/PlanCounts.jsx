import CountTiles from './CountTiles';

export default function PlanCounts({ counts }) {
  const tiles = [
    { label: 'New', count: counts.new },
    { label: 'More details', count: counts.updated },
    { label: 'Already saved', count: counts.unchanged },
  ];
  return <CountTiles tiles={tiles} />;
}
