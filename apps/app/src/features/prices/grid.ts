import type { PriceList } from "@game-meat/contract/prices";
import type { Species } from "@game-meat/domain/animals";

export const cellKey = (rankId: string, partTypeId: string) => `${rankId}_${partTypeId}`;

export const pricesByCell = ({ prices }: Pick<PriceList, "prices">) =>
  new Map(prices.map(({ rankId, partTypeId, yenPerKg }) => [cellKey(rankId, partTypeId), yenPerKg]));

/** The columns and rows of one species' grid. An old version also shows what has been retired since. */
export function gridOf({ ranks, partTypes, prices }: PriceList, species: Species, withRetired = false) {
  return {
    ranks: ranks.filter(({ id, active }) => active || (withRetired && prices.some(({ rankId }) => rankId === id))),
    parts: partTypes.filter(
      (part) =>
        part.species === species &&
        (part.active || (withRetired && prices.some(({ partTypeId }) => partTypeId === part.id))),
    ),
  };
}
