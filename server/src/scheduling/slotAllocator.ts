import type {Slot, SlotPlan} from '@pinnie/contract/scheduling';
import {uniqBy} from 'es-toolkit';
import {getVenueKey} from '../games/venueNames';
import {createInterval, isOverlapping, type Interval} from './intervals';
import {listPlayingDays} from './playingDays';

export interface Reservation extends Interval {
  venue: string | null;
  teamIds: string[];
}

export interface SlotAllocator {
  /** Reserves the earliest slot from `notBeforeMs` at which a venue and all `teamIds` are free. */
  allocateSlot(teamIds: string[], notBeforeMs?: number): Slot | null;
  hasFreeSlot(): boolean;
}

/** Hands out the slots of `plan` that `reservations` leave free. */
export function createSlotAllocator(
  plan: SlotPlan & {gameMinutes: number},
  timeZone: string,
  reservations: Reservation[],
): SlotAllocator {
  const {gameMinutes, maxGamesPerDay = 1} = plan;
  const venues = uniqBy(plan.venues, getVenueKey).map(name => ({name, key: getVenueKey(name)}));
  const days = listPlayingDays(plan, timeZone).map(({startMs, endMs, startTimesMs}) => ({
    startMs,
    endMs,
    /** The day, extended by a game that starts just before midnight. */
    playingPeriod: {startMs, endMs: createInterval(endMs, gameMinutes).endMs},
    gameCountsByTeam: new Map<string, number>(),
    /** The start times that still have a free venue. */
    timeSlots: startTimesMs.map(startTimeMs => ({
      interval: createInterval(startTimeMs, gameMinutes),
      freeVenues: venues,
      busyTeamIds: new Set<string>(),
    })),
  }));

  function addReservation(reservation: Reservation): void {
    const {startMs, venue, teamIds} = reservation;
    const venueKey = venue && getVenueKey(venue);
    for (const day of days.filter(({playingPeriod}) => isOverlapping(playingPeriod, reservation))) {
      if (startMs >= day.startMs && startMs < day.endMs) {
        for (const teamId of teamIds) {
          day.gameCountsByTeam.set(teamId, (day.gameCountsByTeam.get(teamId) ?? 0) + 1);
        }
      }
      for (const slot of day.timeSlots.filter(({interval}) =>
        isOverlapping(interval, reservation),
      )) {
        slot.freeVenues = slot.freeVenues.filter(({key}) => key !== venueKey);
        teamIds.forEach(teamId => slot.busyTeamIds.add(teamId));
      }
      day.timeSlots = day.timeSlots.filter(slot => slot.freeVenues.length > 0);
    }
  }

  function allocateSlot(teamIds: string[], notBeforeMs = 0): Slot | null {
    for (const {timeSlots, gameCountsByTeam} of days) {
      const isAtDailyLimit = (teamId: string) =>
        (gameCountsByTeam.get(teamId) ?? 0) >= maxGamesPerDay;
      if (timeSlots.length === 0 || teamIds.some(isAtDailyLimit)) {
        continue;
      }
      const slot = timeSlots.find(
        ({interval, busyTeamIds}) =>
          interval.startMs >= notBeforeMs && !teamIds.some(teamId => busyTeamIds.has(teamId)),
      );
      const venue = slot?.freeVenues[0]?.name;
      if (slot && venue) {
        addReservation({venue, teamIds, ...slot.interval});
        return {startsAt: new Date(slot.interval.startMs).toISOString(), venue};
      }
    }
    return null;
  }

  reservations.forEach(addReservation);
  return {allocateSlot, hasFreeSlot: () => days.some(day => day.timeSlots.length > 0)};
}
