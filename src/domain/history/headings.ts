/**
 * The headings that each field goes by, best first: English, German, French, Spanish, Italian,
 * Portuguese, Dutch, the Nordic languages, Polish, Czech and Japanese.
 */
export const HEADINGS = {
  lapTimeMs: `lap time ms, best lap ms, time ms, lap ms, milliseconds`,
  lapTime: `lap time, lap times, best lap, fastest lap, fast lap, best time, fastest time,
    personal best, Rundenzeit, Bestzeit, beste Runde, schnellste Runde, temps au tour, meilleur tour,
    meilleur temps, chrono, tiempo de vuelta, tiempo por vuelta, mejor vuelta, mejor tiempo,
    vuelta rápida, tempo sul giro, tempo giro, miglior giro, giro migliore, miglior tempo,
    giro veloce, tempo de volta, tempo da volta, melhor volta, melhor tempo, rondetijd,
    snelste ronde, beste ronde, beste tijd, varvtid, bästa varv, rundetid, omgangstid, kierrosaika,
    paras kierros, czas okrążenia, najlepszy czas, čas kola, nejlepší kolo, ラップタイム,
    ベストラップ, ベストタイム`,
  date: `date, Datum, fecha, data, dato, päivämäärä, pvm, 日付, 走行日, 開催日, 年月日, 日時`,
  track: `track, circuit, venue, Rennstrecke, Strecke, piste, circuito, pista, autodromo, baan,
    bana, bane, rata, okruh, サーキット, 会場`,
  layout: `layout, track layout, circuit layout, configuration, track configuration, config,
    track config, variant, Variante, Streckenvariante, Streckenführung, tracé, trazado,
    configuración, tracciato, configurazione, traçado, レイアウト, コースレイアウト`,
  car: `car, vehicle, make model, make and model, Fahrzeug, Auto, Wagen, voiture, véhicule, coche,
    vehículo, vettura, macchina, veicolo, carro, veículo, voertuig, bil, samochód, pojazd, vůz,
    vozidlo, 車両, 車種, 車, クルマ, マシン`,
  make: `make, car make, Marke, marque, marca, merk, メーカー`,
  model: `model, car model, Modell, modèle, modelo, modello, モデル`,
  session: `session, stint, run, heat, outing, Sitzung, Lauf, Turn, séance, sesión, tanda, sessione,
    turno, sessão, sessie, pass, sesja, セッション, 走行枠, ヒート, 枠`,
  organiser: `organiser, organizer, organised by, organized by, organisation, organization, org,
    club, host, promoter, Veranstalter, organisateur, organizador, organizzatore, organisator,
    arrangör, arrangør, järjestäjä, organizator, pořadatel, 主催者, 主催`,
  notes: `notes, note, comments, comment, remarks, remark, Notizen, Notiz, Bemerkungen, Bemerkung,
    Anmerkungen, Kommentar, commentaires, commentaire, remarques, notas, comentarios, observaciones,
    commenti, observações, opmerkingen, notities, anteckningar, noter, notater, muistiinpanot,
    uwagi, notatki, poznámky, メモ, 備考, コメント`,
  conditions: `conditions, condition, track conditions, weather, Bedingungen, Wetter, météo,
    condiciones, condizioni, condições, weer, 路面, 路面状況, コンディション, 天候, 天気`,
  counted: `counted, valid, valid lap, gültig, valide, válida, valido, geldig, giltig, 有効`,
  start: `start, start time, session start, time of day, Uhrzeit, Startzeit, heure, hora, ora,
    開始時刻, 時刻`,
};

export type Field = keyof typeof HEADINGS;

/** These can mean something else, so they count only where a field has no better heading. */
export const VAGUE_HEADINGS: Partial<Record<Field, string>> = {
  lapTime: `best, PB, time, seconds, Zeit, temps, tiempo, tempo, tijd, tid, aika, czas, čas,
    ベスト, タイム`,
  date: `date time, date and time, timestamp, day, when, Tag, jour, día, giorno, dag, päivä, 日`,
  track: `course, location, place, where, Kurs, Ort, lieu, lugar, tor, trať, 場所, コース`,
  layout: `course, Kurs, コース`,
  start: `time, Zeit`,
};

/** Words that label a time which nobody drove, as in "Theoretical best lap". */
export const UNDRIVEN =
  /\b(th[eé]ori|theoret|te[oó]ric|optim|id[eé]al|target|goal|ziel|predict|average|avg|durchschnitt|moyen|total)|理論|目標|平均|合計/i;
