export interface HourCount {
  /** The event's day, which runs from 04:00 to 04:00. */
  day: string;
  /** 0 to 23, in the edition's zone. */
  hour: number;
  count: number;
}

export interface SessionAttendance {
  id: string;
  title: string;
  startsAt: string;
  capacity: number | null;
  attended: number;
}

export interface Metrics {
  /** Includes the invited. */
  registered: number;
  invited: number;
  checkedIn: number;
  /** At the entrance, in order. Hours with none are left out. */
  checkInsPerHour: HourCount[];
  sessions: SessionAttendance[];
  connectionsMade: number;
  messagesSent: number;
}
