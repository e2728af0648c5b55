import type { Role } from "@chancery/shared";

// Every name in the sample office is fictional.
export const SAMPLE_ORGANIZATION = "Lakeside Public Services Bureau";
export const SAMPLE_PASSWORD = "lakeside-sample";

type StaffEntry = [workId: string, name: string, title: string, role?: Role];

/** By unit path below the root. A parent precedes its children, and a unit's first member is its head. */
export const SAMPLE_STAFF: Record<string, StaffEntry[]> = {
  "": [
    ["0001", "Margaret Chen", "Director General", "admin"],
    ["0002", "周建国", "Deputy Director General", "approver"]
  ],
  "General Office": [
    ["0101", "Helen Okafor", "Head of General Office", "approver"],
    ["0102", "孙丽", "Executive Assistant"]
  ],
  "General Office/Records": [
    ["0111", "Tomás Álvarez", "Chief Archivist", "approver"],
    ["0112", "何静", "Records Officer"],
    ["0113", "Nadia Rahman", "Records Officer"],
    ["0114", "Peter Lindqvist", "Correspondence Clerk"]
  ],
  "General Office/Communications": [
    ["0121", "Chloé Moreau", "Communications Manager", "approver"],
    ["0122", "林晓雯", "Press Officer"],
    ["0123", "Marcus Bell", "Web Editor"],
    ["0124", "Aiko Tanaka", "Translator"]
  ],
  Finance: [
    ["0201", "David Park", "Head of Finance", "approver"],
    ["0202", "Fatima Al-Sayed", "Finance Administrator", "admin"]
  ],
  "Finance/Budget": [
    ["0211", "Grace Liu", "Budget Manager", "approver"],
    ["0212", "Anna Novak", "Budget Analyst"],
    ["0213", "张伟", "Senior Budget Analyst"],
    ["0214", "Ben Carter", "Budget Analyst"],
    ["0215", "Priya Raghunathan-Whitfield", "Capital Programme Analyst"],
    ["0216", "王芳", "Grants Officer"]
  ],
  "Finance/Accounts": [
    ["0221", "Samuel Mensah", "Chief Accountant", "approver"],
    ["0222", "李娜", "Payroll Officer"],
    ["0223", "Olivia Grant", "Accountant"],
    ["0224", "曾志远", "Cashier"]
  ],
  "Finance/Procurement": [
    ["0231", "Isabel Costa", "Procurement Manager", "approver"],
    ["0232", "刘洋", "Contracts Officer"],
    ["0233", "Seán O'Brien", "Purchasing Officer"]
  ],
  "Human Resources": [
    ["0301", "Ruth Adeyemi", "Head of Human Resources", "approver"],
    ["0302", "黄敏", "Personnel Officer"],
    ["0303", "Jonas Müller", "Training Coordinator"],
    ["0304", "Leila Haddad", "Recruitment Officer"]
  ],
  "Public Works": [
    ["0401", "赵强", "Head of Public Works", "approver"],
    ["0402", "Emma Walsh", "Programme Coordinator"]
  ],
  "Public Works/Roads and Bridges": [
    ["0411", "Viktor Petrov", "Principal Engineer", "approver"],
    ["0412", "吴磊", "Bridge Inspector"],
    ["0413", "Hannah Schmidt", "Civil Engineer"],
    ["0414", "Kofi Boateng", "Site Supervisor"],
    ["0415", "吕晨", "Surveyor"]
  ],
  "Public Works/Parks": [
    ["0421", "Sofia Rossi", "Parks Manager", "approver"],
    ["0422", "徐慧", "Landscape Architect"],
    ["0423", "Daniel Wright", "Arborist"],
    ["0424", "Nguyễn Thị Mai", "Field Inspector"]
  ],
  "Citizen Services": [
    ["0501", "Amara Diallo", "Head of Citizen Services", "approver"],
    ["0502", "马文博", "Service Quality Officer"]
  ],
  "Citizen Services/Front Desk": [
    ["0511", "Lucy Hart", "Front Desk Supervisor", "approver"],
    ["0512", "朱婷", "Service Officer"],
    ["0513", "Omar Farouk", "Service Officer"],
    ["0514", "Zoë Kowalski", "Hotline Officer"]
  ],
  "Citizen Services/Permits": [
    ["0521", "欧阳明", "Permits Manager", "approver"],
    ["0522", "Julia Santos", "Licensing Officer"],
    ["0523", "Arjun Mehta", "Licensing Officer"],
    ["0524", "高雪", "Compliance Inspector"]
  ],
  "Information Technology": [
    ["0601", "Kenji Sato", "Head of IT", "approver"],
    ["0602", "郑凯", "Systems Engineer"],
    ["0603", "Maya Cohen", "Security Analyst"],
    ["0604", "Ethan Brooks", "Support Technician"]
  ]
};

/** The logins that `npm run dev` prints. The sample data centres on these people. */
export const FEATURED_WORK_IDS = {
  staff: "0212",
  colleague: "0213",
  approver: "0211",
  admin: "0001"
} as const;

/** An admin whose scope is one department. */
export const FINANCE_ADMIN_WORK_ID = "0202";
